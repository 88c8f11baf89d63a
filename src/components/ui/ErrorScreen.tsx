import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { PlainScreen } from './PlainScreen';

/** The fallback of the root error boundary. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PlainScreen>
      <EmptyState
        illustration="error"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
      />
    </PlainScreen>
  );
}
