import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { SubmitButton } from '../ui/SubmitButton';

export function ReactivateButton({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const submission = useCallable('reactivateProfile');

  async function reactivateProfile(): Promise<void> {
    const result = await submission.submit({ profileId });
    if (result.ok) showToast(t('people.account.reactivated'));
  }

  return (
    <SubmitButton
      status={submission}
      label={t('people.account.reactivate')}
      onPress={reactivateProfile}
    />
  );
}
