import { findBookingRefusal, getBookingWindowState } from '@cavalletto/domain/exams/bookingChecks';
import { describeBookingRefusal } from '@cavalletto/domain/exams/describeBookingRefusal';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { BookExamAction } from '../../hooks/exams/useBookExam';
import type { ExamOffer } from '../../hooks/exams/useExamOffers';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FooterNote } from '../ui/FooterNote';
import { SubmitButton } from '../ui/SubmitButton';

export function ExamOfferFooter({
  offer,
  action,
}: {
  offer: ExamOffer;
  action: BookExamAction;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const formatDate = useFormatDate();
  const { session, bookingId } = offer;

  if (bookingId) {
    return (
      <Button
        variant="tinted"
        icon="ribbon"
        label={t('booking.viewBooking')}
        onPress={() => navigation.navigate('Booking', { bookingId })}
      />
    );
  }
  if (['expired', 'cancelled'].includes(getBookingWindowState(session, offer.now))) {
    return <Banner tone="neutral" message={describeBookingRefusal('window', offer, locale)} />;
  }

  const isEligible = findBookingRefusal(offer) === null;
  return (
    <>
      {isEligible && (
        <FooterNote>
          {t('booking.cancelUntil', { date: formatDate(session.bookingClosesAt, 'shortDateTime') })}
        </FooterNote>
      )}
      <SubmitButton
        status={action.getStatus(session.id)}
        variant={isEligible ? 'primary' : 'tinted'}
        label={t('booking.book')}
        offlineMessage={t('booking.bookOffline')}
        onPress={() => action.bookExam(session.id)}
      />
    </>
  );
}
