import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { OfferConfirmation } from '../../hooks/exams/useOfferActions';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

export function OfferConfirmationSheet({
  name,
  offer: { session, bookedSession },
  onConfirm,
  onClose,
}: OfferConfirmation): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <ConfirmationSheet
      title={t(`booking.${name}.title`)}
      message={t(`booking.${name}.message`, {
        date: formatDate(session.startsAt, 'longDate'),
        bookedDate: bookedSession && formatDate(bookedSession.startsAt, 'longDate'),
      })}
      confirmLabel={t(`booking.${name}.confirm`)}
      isDestructive={name === 'leaveWaitlist'}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
