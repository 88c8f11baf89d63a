import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import { useBookedExams } from '../../hooks/exams/useBookedExams';
import { BookingStatusBadge } from '../exams/BookingStatusBadge';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { GradeBadge } from './GradeBadge';
import { SectionFallback } from '../ui/SectionFallback';

/** The attempts of `enrolment`, latest first, below any pass recorded without an exam session. */
export function ExamHistory({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const now = useNow();
  const { data: bookedExams, error } = useBookedExams(enrolment.studentId);
  if (!bookedExams) return <SectionFallback error={error} />;

  const attempts = bookedExams
    .filter(
      ({ booking }) => booking.moduleId === enrolment.moduleId && booking.status !== 'cancelled',
    )
    .reverse();
  const manualPassAt = enrolment.passedBookingId === null ? enrolment.passedAt : null;
  return (
    <RowGroup>
      {manualPassAt !== null && (
        <ListRow
          accessible
          title={formatDate(manualPassAt, 'dayMonthYear')}
          subtitle={t('studyPlan.detail.recordedByOffice')}
          trailing={<GradeBadge grade={enrolment.grade} />}
        />
      )}
      {attempts.map(({ booking, session, room }) => (
        <ListRow
          key={booking.id}
          title={formatDate(session.startsAt, 'dayMonthYear')}
          subtitle={`${formatDate(session.startsAt, 'time')} · ${room.name}`}
          trailing={
            <BookingStatusBadge booking={booking} hasExamStarted={now >= session.startsAt} />
          }
          hasChevron
          onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
        />
      ))}
      {manualPassAt === null && attempts.length === 0 && (
        <ListRow
          title={t('studyPlan.detail.noAttempts')}
          subtitle={t('studyPlan.detail.noAttemptsMessage')}
        />
      )}
    </RowGroup>
  );
}
