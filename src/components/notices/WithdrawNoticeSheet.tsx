import type { Notice } from '@cavalletto/domain/notices/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

interface WithdrawNoticeSheetProps {
  notice: Notice;
  onWithdrawn: () => void;
  onClose: () => void;
}

export function WithdrawNoticeSheet({
  notice,
  onWithdrawn,
  onClose,
}: WithdrawNoticeSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const submission = useCallable('withdrawNotice');

  async function withdrawNotice(): Promise<void> {
    const result = await submission.submit({ noticeId: notice.id });
    if (!result.ok) return;
    showToast(t('notices.withdrawal.done'));
    onClose();
    onWithdrawn();
  }

  return (
    <ConfirmationSheet
      title={t('notices.withdrawal.title')}
      message={t('notices.withdrawal.message', { title: notice.title })}
      confirmLabel={t('notices.withdrawal.confirm')}
      dismissLabel={t('notices.withdrawal.keep')}
      status={submission}
      onConfirm={withdrawNotice}
      onClose={onClose}
    />
  );
}
