import { findBookingRefusal } from '@cavalletto/domain/exams/bookingChecks';
import { findMissingPrerequisites } from '@cavalletto/domain/study-plan/enrolment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { ExamOffer } from '../../hooks/exams/useExamOffers';
import { Badge } from '../ui/Badge';

/** The app's preview of the server's answer to "Book". */
export function EligibilityBadge({ offer }: { offer: ExamOffer }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const refusalCode = findBookingRefusal(offer);

  if (offer.bookingId)
    return <Badge tone="primary" icon="ribbon" label={t('booking.eligibility.booked')} />;
  if (!refusalCode)
    return <Badge tone="success" icon="checkmark" label={t('booking.eligibility.eligible')} />;

  if (offer.waitlistPosition !== null) {
    return (
      <Badge
        tone="primary"
        icon="people"
        label={t('booking.waitlistPosition', { position: offer.waitlistPosition })}
      />
    );
  }
  const waitingCount = offer.availability.waitlistEntryIds.length;
  if (refusalCode === 'no_seats' && waitingCount > 0) {
    return (
      <Badge
        tone="neutral"
        icon="people"
        label={t('booking.waitingCount', { count: waitingCount })}
      />
    );
  }

  const label = t(`booking.eligibility.${refusalCode}`, {
    modules: findMissingPrerequisites(offer.prerequisites)
      .map(({ title }) => title)
      .join(', '),
    actual: offer.attendance.percentage,
    required: offer.session.minAttendancePct,
    date: formatDate(offer.session.bookingOpensAt, 'dayMonthTime'),
  });
  const isStudentRequirement = ['not_enrolled', 'prereq', 'attendance'].includes(refusalCode);
  return isStudentRequirement ? (
    <Badge tone="warning" icon="alert-circle" label={label} />
  ) : (
    <Badge tone="neutral" label={label} />
  );
}
