import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { BookedExam } from '../../hooks/exams/useBookedExams';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

export function CancelBookingSheet({
  exam,
  onClose,
}: {
  exam: BookedExam;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const showToast = useToast();
  const { clock } = useServices().backend;
  const submission = useCallable('cancelBooking');

  async function cancelBooking(): Promise<void> {
    const result = await submission.submit({
      bookingId: exam.booking.id,
      expiresAt: clock.getRequestExpiry(),
    });
    if (!result.ok) return;
    showToast(t('booking.cancellation.done'));
    onClose();
  }

  return (
    <ConfirmationSheet
      title={t('booking.cancellation.title')}
      message={t('booking.cancellation.message', {
        module: exam.module.title,
        date: formatDate(exam.session.startsAt, 'longDate'),
      })}
      confirmLabel={t('booking.cancellation.confirm')}
      dismissLabel={t('booking.cancellation.keep')}
      status={submission}
      onConfirm={cancelBooking}
      onClose={onClose}
    />
  );
}
