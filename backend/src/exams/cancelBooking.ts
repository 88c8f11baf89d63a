import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { formatDate } from '@cavalletto/domain/common/formatDate';
import { commonMessages } from '@cavalletto/domain/common/messages';
import { isPastDeadline } from '@cavalletto/domain/exams/bookingChecks';
import { bookingMessages } from '@cavalletto/domain/exams/bookingMessages';
import type { Booking } from '@cavalletto/domain/exams/types';
import { getDatabase } from '../common/database';
import { assertNotExpired } from '../common/expiry';
import { requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { readExamDetails, writeCancellationNotice } from './bookingNotices';
import { lockBooking, releaseSeat } from './seats';
import { settleWaitlist } from './settleWaitlist';

function commitCancellation(
  { caller, now }: CallContext,
  { bookingId, expiresAt }: CallableInput<'cancelBooking'>,
): Promise<Booking> {
  return getDatabase().runTransaction(async (transaction) => {
    const lockedBooking = await lockBooking(transaction, bookingId);
    const { booking } = lockedBooking;
    if (booking.studentId !== caller.id) {
      throw new RefusalError('not_found', (locale) => commonMessages[locale].notFound);
    }
    if (booking.status === 'cancelled') return booking;
    if (booking.status !== 'booked') {
      throw new RefusalError(
        'outcome_recorded',
        (locale) => bookingMessages[locale].outcomeRecorded,
      );
    }

    const session = await requireRecord('examSessions', booking.sessionId, transaction);
    if (isPastDeadline(session, now)) {
      throw new RefusalError('window', (locale) =>
        bookingMessages[locale].cancellationClosed(
          formatDate(session.bookingClosesAt, 'shortDateTime', locale),
        ),
      );
    }
    const exam = await readExamDetails(session);

    assertNotExpired(expiresAt, now);
    releaseSeat(transaction, lockedBooking);
    writeCancellationNotice(transaction, booking, exam, now);
    return booking;
  });
}

export async function cancelBooking(
  context: CallContext,
  input: CallableInput<'cancelBooking'>,
): Promise<CallableOutput<'cancelBooking'>> {
  const booking = await commitCancellation(context, input);
  await settleWaitlist(booking.sessionId);
  return { bookingId: booking.id };
}
