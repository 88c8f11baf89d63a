import { getBookingWindowState } from '@cavalletto/domain/exams/bookingChecks';
import { describeBookingRefusal } from '@cavalletto/domain/exams/describeBookingRefusal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import type { ExamOffer } from '../../hooks/exams/useExamOffers';
import type { OfferActions } from '../../hooks/exams/useOfferActions';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SubmitButton } from '../ui/SubmitButton';
import { OfferAdvice } from './OfferAdvice';

export function ExamOfferFooter({
  offer,
  actions,
}: {
  offer: ExamOffer;
  actions: OfferActions;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const button = actions.getButton(offer);

  if (offer.bookingId) return <Button {...button} />;
  if (['expired', 'cancelled'].includes(getBookingWindowState(offer.session, offer.now))) {
    return <Banner tone="neutral" message={describeBookingRefusal('window', offer, locale)} />;
  }
  return (
    <>
      <OfferAdvice offer={offer} />
      <SubmitButton
        {...button}
        status={actions.getStatus(offer.session.id)}
        offlineMessage={t('booking.bookOffline')}
      />
    </>
  );
}
