import type { ExamSession } from '@cavalletto/domain/exams/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancellationState } from '../../hooks/exams/useCancellationState';
import { Button } from '../ui/Button';
import { FooterNote } from '../ui/FooterNote';

export function BookingFooter({
  session,
  onCancel,
}: {
  session: ExamSession;
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { canCancel, explanation } = useCancellationState(session);
  return (
    <>
      <FooterNote>{explanation}</FooterNote>
      <Button
        variant="dangerTinted"
        label={t('booking.cancellation.action')}
        isDisabled={!canCancel}
        onPress={onCancel}
      />
    </>
  );
}
