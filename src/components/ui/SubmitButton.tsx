import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { isRetryable, type SubmissionStatus } from '../../hooks/common/useSubmission';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';

interface SubmitButtonProps extends ButtonProps {
  status: SubmissionStatus;
  /** Explains why the button is disabled offline. */
  offlineMessage?: string;
}

/** The button of a mutation, with its progress, its refusal, "Try again" and its offline state. */
export function SubmitButton({
  status,
  offlineMessage,
  label,
  isDisabled,
  ...buttonProps
}: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={offlineMessage ?? t('common.offline.action')}
        />
      )}
      {isOnline && status.failure && <Banner tone="danger" message={status.failure.message} />}
      <Button
        {...buttonProps}
        label={isRetryable(status.failure) ? t('common.tryAgain') : label}
        isLoading={status.isSubmitting}
        isDisabled={!isOnline || isDisabled}
      />
    </>
  );
}
