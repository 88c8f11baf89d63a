import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import type { EnrolmentSheetProps } from './enrolmentSheetProps';
import { ReservationWarning } from './ReservationWarning';

export function RemoveEnrolmentSheet({
  enrolment,
  module,
  studentName,
  onClose,
}: EnrolmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const submission = useCallable('removeEnrolment');

  async function removeEnrolment(): Promise<void> {
    const result = await submission.submit({ enrolmentId: enrolment.id });
    if (!result.ok) return;
    showToast(t('people.removal.done'));
    onClose();
  }

  return (
    <ConfirmationSheet
      title={t('people.removal.title')}
      message={t('people.removal.message', { name: studentName, module: module.title })}
      confirmLabel={t('people.removal.confirm')}
      status={submission}
      onConfirm={removeEnrolment}
      onClose={onClose}
    >
      <ReservationWarning enrolment={enrolment} />
    </ConfirmationSheet>
  );
}
