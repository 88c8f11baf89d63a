import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import { useBookedExams } from '../../hooks/exams/useBookedExams';
import { BookingStatusBadge } from '../exams/BookingStatusBadge';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { ModuleSummaryRow } from './ModuleSummaryRow';

/** Latest exam first. A row opens the roster, where staff cancel the booking or record its outcome. */
export function StudentBookings({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const now = useNow();
  const { data: exams, error } = useBookedExams(studentId);

  if (!exams) return <QueryFallback error={error} skeleton="rows" />;
  if (exams.length === 0) {
    return (
      <EmptyState
        illustration="exams"
        title={t('people.record.noBookings.title')}
        message={t('people.record.noBookings.message')}
      />
    );
  }
  return (
    <RowGroup>
      {[...exams].reverse().map(({ booking, session, module }) => (
        <ModuleSummaryRow
          key={booking.id}
          module={module}
          subtitle={formatDate(session.startsAt, 'dayMonthYear')}
          trailing={
            <BookingStatusBadge booking={booking} hasExamStarted={now >= session.startsAt} />
          }
          onPress={() => navigation.navigate('Roster', { sessionId: session.id })}
        />
      ))}
    </RowGroup>
  );
}
