import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/common/useNow';
import { type BookedExam, isUpcoming } from '../../hooks/exams/useBookedExams';
import { EmptyState } from '../ui/EmptyState';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { BookingCard } from './BookingCard';
import { CancelBookingSheet } from './CancelBookingSheet';

interface BookingListProps {
  bookedExams: BookedExam[];
  onShowSessions: () => void;
}

export function BookingList({ bookedExams, onShowSessions }: BookingListProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [examToCancel, setExamToCancel] = useState<BookedExam | null>(null);
  const [upcomingExams, pastExams] = partition(bookedExams, (exam) => isUpcoming(exam, now));
  return (
    <>
      <ScreenList
        sections={[
          {
            key: 'upcoming',
            header: <SectionHeader title={t('booking.upcoming')} />,
            items: upcomingExams,
          },
          {
            key: 'past',
            header: <SectionHeader title={t('booking.past')} />,
            items: pastExams.reverse(),
          },
        ]}
        getItemKey={({ booking }) => booking.id}
        renderItem={(exam) => <BookingCard exam={exam} onCancel={() => setExamToCancel(exam)} />}
        emptyState={
          <EmptyState
            illustration="exams"
            title={t('booking.empty.bookingsTitle')}
            message={t('booking.empty.bookingsMessage')}
            action={{ label: t('booking.empty.bookingsAction'), onPress: onShowSessions }}
          />
        }
      />
      {examToCancel && (
        <CancelBookingSheet exam={examToCancel} onClose={() => setExamToCancel(null)} />
      )}
    </>
  );
}
