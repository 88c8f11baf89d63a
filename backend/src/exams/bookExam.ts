import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { findBookingRefusal } from '@cavalletto/domain/exams/bookingChecks';
import { bookingMessages } from '@cavalletto/domain/exams/bookingMessages';
import { describeBookingRefusal } from '@cavalletto/domain/exams/describeBookingRefusal';
import type { Booking } from '@cavalletto/domain/exams/types';
import { assertNotExpired } from '../common/expiry';
import { findRecord, requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { writeConfirmationNotice } from './bookingNotices';
import { readBookingCheckInput } from './readBookingCheckInput';
import { runSeatTransaction, takeSeat } from './seats';

function assertReplayOf(booking: Booking, studentId: string, sessionId: string): void {
  const isReplay =
    booking.studentId === studentId &&
    booking.sessionId === sessionId &&
    booking.status === 'booked';
  if (!isReplay) {
    throw new RefusalError('request_conflict', (locale) => bookingMessages[locale].requestConflict);
  }
}

export function bookExam(
  { caller, now }: CallContext,
  { sessionId, requestId, expiresAt }: CallableInput<'bookExam'>,
): Promise<CallableOutput<'bookExam'>> {
  return runSeatTransaction(async (transaction) => {
    const existingBooking = await findRecord('bookings', requestId, transaction);
    if (existingBooking) {
      assertReplayOf(existingBooking, caller.id, sessionId);
      return { bookingId: requestId };
    }

    const input = await readBookingCheckInput(transaction, caller.id, sessionId, now);
    const refusalCode = findBookingRefusal(input);
    if (refusalCode) {
      throw new RefusalError(refusalCode, (locale) =>
        describeBookingRefusal(refusalCode, input, locale),
      );
    }
    const room = await requireRecord('rooms', input.session.roomId);

    assertNotExpired(expiresAt, now);
    const booking = takeSeat(transaction, input, { id: requestId, studentId: caller.id });
    writeConfirmationNotice(transaction, booking, { ...input, room }, now);
    return { bookingId: booking.id };
  });
}
