import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { playSuccessHaptic } from '../../services/device/haptics';
import { queryStudentBookings } from '../../services/exams/studentQueries';
import { useCallable } from '../common/useCallable';
import { useLiveQuery } from '../common/useLiveQuery';
import type { SubmissionStatus } from '../common/useSubmission';

export interface BookExamAction {
  bookExam: (sessionId: string) => Promise<void>;
  getStatus: (sessionId: string) => SubmissionStatus;
}

/** Books an exam session and opens the confirmation. */
export function useBookExam(): BookExamAction {
  const navigation = useNavigation();
  const { clock } = useServices().backend;
  const submission = useCallable('bookExam');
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

  async function bookExam(sessionId: string): Promise<void> {
    if (submission.isSubmitting) return;
    if (unconfirmedRequest.current?.sessionId !== sessionId) {
      unconfirmedRequest.current = { sessionId, requestId: randomUUID() };
    }
    setSubmittedSessionId(sessionId);
    const result = await submission.submit({
      ...unconfirmedRequest.current,
      expiresAt: clock.getRequestExpiry(),
    });
    if (result.ok) confirmBooking(result.bookingId);
  }

  function getStatus(sessionId: string): SubmissionStatus {
    return sessionId === submittedSessionId ? submission : { isSubmitting: false, failure: null };
  }

  return { bookExam, getStatus };
}
