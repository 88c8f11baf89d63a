import type { Booking } from '@cavalletto/domain/exams/types';
import { formatGrade } from '@cavalletto/domain/study-plan/grade';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { Badge } from '../ui/Badge';

interface BookingStatusBadgeProps {
  booking: Booking;
  hasExamStarted: boolean;
}

export function BookingStatusBadge({
  booking,
  hasExamStarted,
}: BookingStatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  switch (booking.status) {
    case 'booked':
      return hasExamStarted ? (
        <Badge tone="warning" icon="hourglass-outline" label={t('booking.status.awaitingResult')} />
      ) : (
        <Badge tone="primary" icon="ribbon" label={t('booking.status.booked')} />
      );
    case 'attended':
      return booking.outcome === 'passed' ? (
        <Badge tone="success" icon="checkmark" label={formatGrade(booking.grade, locale)} />
      ) : (
        <Badge tone="danger" icon="close" label={t('booking.status.failed')} />
      );
    default:
      return <Badge tone="neutral" label={t(`booking.status.${booking.status}`)} />;
  }
}
