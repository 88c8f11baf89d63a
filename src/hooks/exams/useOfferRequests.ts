import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { playSuccessHaptic } from '../../services/device/haptics';
import { queryStudentBookings } from '../../services/exams/studentQueries';
import { callFunction } from '../../services/firebase/callFunction';
import { useLiveQuery } from '../common/useLiveQuery';
import { type SubmissionStatus, type SubmitResult, useSubmission } from '../common/useSubmission';

export interface OfferRequest {
  name: 'bookExam' | 'moveBooking' | 'joinWaitlist' | 'leaveWaitlist';
  sessionId: string;
}

interface OfferRequests {
  submitRequest: (request: OfferRequest) => Promise<SubmitResult<unknown>>;
  /** Returns the status of the last request if it was for `sessionId`, and otherwise idle. */
  getStatus: (sessionId: string) => SubmissionStatus;
}

/** Sends the student's requests about exam sessions, and opens the confirmation of a new booking. */
export function useOfferRequests(): OfferRequests {
  const navigation = useNavigation();
  const { backend } = useServices();
  const bookings = useLiveQuery(queryStudentBookings(useProfile().id)).data;
  const [submittedSessionId, setSubmittedSessionId] = useState<string | null>(null);
  // "Try again" sends the same `requestId`, so a request that did commit is not booked twice.
  const unconfirmedRequest = useRef<{ sessionId: string; requestId: string } | null>(null);

  const confirmBooking = useCallback(
    (bookingId: string) => {
      if (unconfirmedRequest.current?.requestId !== bookingId) return;
      unconfirmedRequest.current = null;
      setSubmittedSessionId(null);
      playSuccessHaptic();
      navigation.navigate('BookingConfirmation', { bookingId });
    },
    [navigation],
  );

  // When only the reply is lost, the bookings listener reports the booking.
  useEffect(() => bookings?.forEach(({ id }) => confirmBooking(id)), [bookings, confirmBooking]);

  const submission = useSubmission<OfferRequest, unknown>(async ({ name, sessionId }) => {
    setSubmittedSessionId(sessionId);
    if (name === 'joinWaitlist' || name === 'leaveWaitlist')
      return callFunction(backend, name, { sessionId });

    if (unconfirmedRequest.current?.sessionId !== sessionId) {
      unconfirmedRequest.current = { sessionId, requestId: randomUUID() };
    }
    const expiresAt = backend.clock.getRequestExpiry();
    const result = await callFunction(backend, name, { ...unconfirmedRequest.current, expiresAt });
    if (result.ok) confirmBooking(result.bookingId);
    return result;
  });

  return {
    submitRequest: submission.submit,
    getStatus: (sessionId) =>
      sessionId === submittedSessionId ? submission : { isSubmitting: false, failure: null },
  };
}
