import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingFooter } from '../../components/exams/BookingFooter';
import { BookingStatusBadge } from '../../components/exams/BookingStatusBadge';
import { BookingTicket } from '../../components/exams/BookingTicket';
import { CancelBookingSheet } from '../../components/exams/CancelBookingSheet';
import { ReminderRow } from '../../components/settings/ReminderRow';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { IconTile } from '../../components/ui/Tile';
import { useNow } from '../../hooks/common/useNow';
import { useBookedExam } from '../../hooks/exams/useBookedExams';
import { useAddToCalendar } from '../../hooks/settings/useAddToCalendar';
import type { StackScreenProps } from '../../navigation/types';

export function BookingScreen({ route, navigation }: StackScreenProps<'Booking'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const bookedExam = useBookedExam(route.params.bookingId);
  const addToCalendar = useAddToCalendar();
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <Screen
      title={t('booking.yourBooking')}
      overline={t('booking.title')}
      isHeaderOverlapped
      footer={
        bookedExam.data?.booking.status === 'booked' && (
          <BookingFooter session={bookedExam.data.session} onCancel={() => setIsCancelling(true)} />
        )
      }
    >
      <QueryView query={bookedExam} skeleton="detail">
        {(exam) => (
          <ScreenScrollView>
            <BookingTicket exam={exam}>
              <ListRow
                title={t('booking.facts.status')}
                trailing={
                  <BookingStatusBadge
                    booking={exam.booking}
                    hasExamStarted={now >= exam.session.startsAt}
                  />
                }
              />
            </BookingTicket>
            {exam.booking.status === 'booked' && now < exam.session.startsAt && (
              <RowGroup>
                <ReminderRow exam={exam} />
                <ListRow
                  title={t('settings.calendar.add')}
                  leading={<IconTile icon="calendar-outline" />}
                  onPress={() => addToCalendar(exam)}
                />
              </RowGroup>
            )}
            <RowGroup>
              <ListRow
                title={t('booking.seeModule')}
                subtitle={t('booking.seeModuleHint')}
                leading={<IconTile icon="layers-outline" />}
                onPress={() => navigation.navigate('PlanModule', { moduleId: exam.module.id })}
              />
            </RowGroup>
            {isCancelling && (
              <CancelBookingSheet exam={exam} onClose={() => setIsCancelling(false)} />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
