import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingList } from '../../components/exams/BookingList';
import { OpenSessionList } from '../../components/exams/OpenSessionList';
import { OfferConfirmationSheet } from '../../components/exams/OfferConfirmationSheet';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useProfile } from '../../contexts/ProfileContext';
import { useNow } from '../../hooks/common/useNow';
import { isUpcoming, useBookedExams } from '../../hooks/exams/useBookedExams';
import { isOpenNow, useOpenExamOffers } from '../../hooks/exams/useExamOffers';
import { useOfferActions } from '../../hooks/exams/useOfferActions';

type Segment = 'sessions' | 'bookings';

export function StudentExamsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [segment, setSegment] = useState<Segment>('sessions');
  const offers = useOpenExamOffers();
  const bookedExams = useBookedExams(useProfile().id);
  const actions = useOfferActions();
  const openCount = offers.data?.filter(isOpenNow).length;
  const upcomingCount = bookedExams.data?.filter((exam) => isUpcoming(exam, now)).length;

  return (
    <Screen
      title={t('booking.title')}
      overline={openCount ? t('booking.openCount', { count: openCount }) : t('booking.overline')}
      headerContent={
        <SegmentedControl<Segment>
          placement="header"
          value={segment}
          onChange={setSegment}
          options={[
            { value: 'sessions', label: t('booking.openSessions') },
            {
              value: 'bookings',
              label: upcomingCount
                ? t('booking.myBookingsWithCount', { count: upcomingCount })
                : t('booking.myBookings'),
            },
          ]}
        />
      }
    >
      {segment === 'sessions' ? (
        <QueryView key="sessions" query={offers} skeleton="cards">
          {(data) => (
            <OpenSessionList
              offers={data}
              actions={actions}
              onShowBookings={() => setSegment('bookings')}
            />
          )}
        </QueryView>
      ) : (
        <QueryView key="bookings" query={bookedExams} skeleton="cards">
          {(data) => (
            <BookingList bookedExams={data} onShowSessions={() => setSegment('sessions')} />
          )}
        </QueryView>
      )}
      {actions.confirmation && <OfferConfirmationSheet {...actions.confirmation} />}
    </Screen>
  );
}
