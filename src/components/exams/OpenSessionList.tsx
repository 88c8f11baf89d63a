import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ExamOffer, isOpenNow } from '../../hooks/exams/useExamOffers';
import type { OfferActions } from '../../hooks/exams/useOfferActions';
import { EmptyState } from '../ui/EmptyState';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { ExamOfferCard } from './ExamOfferCard';

interface OpenSessionListProps {
  offers: ExamOffer[];
  actions: OfferActions;
  onShowBookings: () => void;
}

export function OpenSessionList({
  offers,
  actions,
  onShowBookings,
}: OpenSessionListProps): ReactNode {
  const { t } = useTranslation();
  const [openOffers, laterOffers] = partition(offers, isOpenNow);
  return (
    <ScreenList
      sections={[
        { key: 'open', items: openOffers },
        {
          key: 'later',
          header: <SectionHeader title={t('booking.openingLater')} />,
          items: laterOffers,
        },
      ]}
      getItemKey={({ session }) => session.id}
      renderItem={(offer) => <ExamOfferCard offer={offer} actions={actions} />}
      emptyState={
        <EmptyState
          illustration="exams"
          title={t('booking.empty.sessionsTitle')}
          message={t('booking.empty.sessionsMessage')}
          action={{ label: t('booking.empty.sessionsAction'), onPress: onShowBookings }}
        />
      }
    />
  );
}
