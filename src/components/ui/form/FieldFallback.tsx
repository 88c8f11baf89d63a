import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useRefresh } from '../../../hooks/common/useRefresh';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';

/** The offline, error or loading state of a field whose options have not arrived. */
export function FieldFallback({ label, error }: { label: string; error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isRefreshing, refreshQueries } = useRefresh();

  if (!isOnline) {
    return (
      <FieldFrame>
        <FieldButton isDisabled label={label} valueText={t('common.offline.title')} />
      </FieldFrame>
    );
  }
  if (error && !isRefreshing) {
    return (
      <FieldFrame errorMessage={t('common.form.optionsFailed')}>
        <FieldButton
          label={label}
          valueText={t('common.tryAgain')}
          icon="refresh-outline"
          onPress={refreshQueries}
        />
      </FieldFrame>
    );
  }
  return (
    <FieldFrame>
      <FieldButton isDisabled isLoading label={label} valueText={t('common.loading')} />
    </FieldFrame>
  );
}
