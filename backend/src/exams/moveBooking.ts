import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { formatDate } from '@cavalletto/domain/common/formatDate';
import { isPastDeadline } from '@cavalletto/domain/exams/bookingChecks';
import { bookingMessages } from '@cavalletto/domain/exams/bookingMessages';
import { assertNotExpired } from '../common/expiry';
import { requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import {
  readExamDetails,
  writeCancellationNotice,
  writeConfirmationNotice,
} from './bookingNotices';
import { readBookingCheckInput } from './readBookingCheckInput';
import { assertChecksPass, isReplayedRequest } from './seatRequest';
import { lockBooking, releaseSeat, runSeatTransaction, takeSeat } from './seats';
import { settleWaitlist } from './settleWaitlist';

/** Takes a seat in `request.sessionId` and frees the old one in one transaction. */
export async function moveBooking(
  { caller, now }: CallContext,
  request: CallableInput<'moveBooking'>,
): Promise<CallableOutput<'moveBooking'>> {
  const freedSessionId = await runSeatTransaction(async (transaction) => {
    if (await isReplayedRequest(transaction, caller.id, request)) return null;

    const input = await readBookingCheckInput(transaction, caller.id, request.sessionId, now);
    const oldBookingId = input.enrolment?.activeBookingId;
    if (!oldBookingId || input.bookedSession?.id === request.sessionId) {
      throw new RefusalError('nothing_to_move', (locale) => bookingMessages[locale].nothingToMove);
    }
    assertChecksPass(input, 'duplicate');

    const old = await lockBooking(transaction, oldBookingId);
    const oldSession = await requireRecord('examSessions', old.booking.sessionId, transaction);
    if (isPastDeadline(oldSession, now)) {
      throw new RefusalError('window', (locale) =>
        bookingMessages[locale].moveClosed(
          formatDate(oldSession.bookingClosesAt, 'shortDateTime', locale),
        ),
      );
    }
    const [oldExam, newExam] = await Promise.all([
      readExamDetails(oldSession),
      readExamDetails(input.session),
    ]);

    assertNotExpired(request.expiresAt, now);
    releaseSeat(transaction, old);
    writeCancellationNotice(transaction, old.booking, oldExam, now);
    const booking = takeSeat(transaction, input, { id: request.requestId, studentId: caller.id });
    // One millisecond later, so that the feed lists the confirmation above the cancellation.
    writeConfirmationNotice(transaction, booking, newExam, now + 1);
    return oldSession.id;
  });

  if (freedSessionId) await settleWaitlist(freedSessionId);
  return { bookingId: request.requestId };
}
