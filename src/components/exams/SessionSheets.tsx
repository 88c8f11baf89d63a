import type { SessionOccupancy } from '@cavalletto/domain/exams/sessionPhase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { ReasonSheet } from './ReasonSheet';

interface SessionStatusSheetProps {
  action: 'closeBooking' | 'reopenBooking';
  sessionId: string;
  onClose: () => void;
}

export function SessionStatusSheet({
  action,
  sessionId,
  onClose,
}: SessionStatusSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const submission = useCallable('setExamSessionStatus');

  async function saveStatus(): Promise<void> {
    const status = action === 'closeBooking' ? 'closed' : 'open';
    const result = await submission.submit({ sessionId, status });
    if (!result.ok) return;
    showToast(t(`examManagement.${action}.done`));
    onClose();
  }

  return (
    <ConfirmationSheet
      title={t(`examManagement.${action}.title`)}
      message={t(`examManagement.${action}.message`)}
      confirmLabel={t(`examManagement.${action}.action`)}
      isDestructive={false}
      status={submission}
      onConfirm={saveStatus}
      onClose={onClose}
    />
  );
}

interface CancelSessionSheetProps {
  exam: SessionOccupancy;
  onClose: () => void;
}

export function CancelSessionSheet({ exam, onClose }: CancelSessionSheetProps): ReactNode {
  const { t } = useTranslation();
  const submission = useCallable('cancelExamSession');
  const count = exam.availability.activeBookingCount;
  return (
    <ReasonSheet
      action="cancelSession"
      message={t('examManagement.cancelSession.message', { count })}
      target={{ sessionId: exam.session.id }}
      submission={submission}
      onClose={onClose}
    />
  );
}
