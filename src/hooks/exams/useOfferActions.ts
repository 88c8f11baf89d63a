import { failsOnlyCheck, findBookingRefusal } from '@cavalletto/domain/exams/bookingChecks';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/ui/Button';
import { useToast } from '../../contexts/ToastContext';
import type { SubmissionStatus } from '../common/useSubmission';
import type { ExamOffer } from './useExamOffers';
import { type OfferRequest, useOfferRequests } from './useOfferRequests';

/** A request that gives up a seat or a position in a waiting list, awaiting the student's answer. */
export interface OfferConfirmation {
  name: 'moveBooking' | 'leaveWaitlist';
  offer: ExamOffer;
  onConfirm: () => void;
  onClose: () => void;
}

export interface OfferActions {
  /** Returns the one button that applies to `offer`. */
  getButton: (offer: ExamOffer) => ButtonProps;
  getStatus: (sessionId: string) => SubmissionStatus;
  confirmation: OfferConfirmation | null;
}

export function useOfferActions(): OfferActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { submitRequest, getStatus } = useOfferRequests();
  const [pending, setPending] = useState<Pick<OfferConfirmation, 'name' | 'offer'> | null>(null);

  async function sendRequest(name: OfferRequest['name'], { session }: ExamOffer): Promise<void> {
    setPending(null);
    const result = await submitRequest({ name, sessionId: session.id });
    if (result.ok && name === 'joinWaitlist') showToast(t('booking.joinWaitlist.done'));
    if (result.ok && name === 'leaveWaitlist') showToast(t('booking.leaveWaitlist.done'));
  }

  function getButton(offer: ExamOffer): ButtonProps {
    const { bookingId } = offer;
    if (bookingId) {
      return {
        variant: 'tinted',
        label: t('booking.viewBooking'),
        onPress: () => navigation.navigate('Booking', { bookingId }),
      };
    }
    if (offer.waitlistPosition !== null) {
      return {
        variant: 'tinted',
        label: t('booking.leaveWaitlist.action'),
        onPress: () => setPending({ name: 'leaveWaitlist', offer }),
      };
    }
    if (failsOnlyCheck(offer, 'no_seats')) {
      return {
        variant: 'tinted',
        label: t('booking.joinWaitlist.action'),
        onPress: () => sendRequest('joinWaitlist', offer),
      };
    }
    if (failsOnlyCheck(offer, 'duplicate')) {
      return {
        variant: 'tinted',
        label: t('booking.moveBooking.action'),
        onPress: () => setPending({ name: 'moveBooking', offer }),
      };
    }
    return {
      variant: findBookingRefusal(offer) ? 'tinted' : 'primary',
      label: t('booking.book'),
      onPress: () => sendRequest('bookExam', offer),
    };
  }

  return {
    getButton,
    getStatus,
    confirmation: pending && {
      ...pending,
      onConfirm: () => sendRequest(pending.name, pending.offer),
      onClose: () => setPending(null),
    },
  };
}
