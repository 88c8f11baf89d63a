import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { describeSessionCancellation } from '@cavalletto/domain/exams/managementNotices';
import { chunk } from 'es-toolkit';
import { getDatabase } from '../common/database';
import { requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { readExamDetails } from './bookingNotices';
import { type ExamChange, writeStudentNotice, writeTeacherNotice } from './managementNotices';
import { releaseSeat } from './seats';
import { listSessionBookings, lockBookings } from './sessionBookings';
import { assertNotHeld, writeSessionStatus } from './sessionStatus';
import { settleWaitlist } from './settleWaitlist';

/** A commit allows 500 field transforms on one document, and `releaseSeat` applies two. */
const CANCELLATION_BATCH_SIZE = 200;

function markSessionCancelled(
  context: CallContext,
  { sessionId, reason }: CallableInput<'cancelExamSession'>,
): Promise<ExamChange> {
  return getDatabase().runTransaction(async (transaction) => {
    const session = await requireRecord('examSessions', sessionId, transaction);
    assertNotHeld(session);
    const exam = await readExamDetails(session);
    const change: ExamChange = {
      exam,
      isCancelled: true,
      now: context.now,
      createText: (locale) => describeSessionCancellation(exam, reason, locale),
    };
    if (session.status !== 'cancelled') {
      writeSessionStatus(transaction, context, session, 'cancelled', reason);
      writeTeacherNotice(transaction, change);
    }
    return change;
  });
}

function cancelBookings(bookingIds: string[], change: ExamChange): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    for (const lockedBooking of await lockBookings(transaction, bookingIds)) {
      if (lockedBooking.booking.status !== 'booked') continue;
      releaseSeat(transaction, lockedBooking);
      writeStudentNotice(transaction, lockedBooking.booking, change);
    }
  });
}

/**
 * Commits the status first, which stops new bookings, and then cancels the bookings in batches.
 * A repeated call cancels whatever an interrupted one left.
 */
export async function cancelExamSession(
  context: CallContext,
  input: CallableInput<'cancelExamSession'>,
): Promise<CallableOutput<'cancelExamSession'>> {
  const change = await markSessionCancelled(context, input);
  const bookings = await listSessionBookings(input.sessionId);
  const activeBookingIds = bookings.filter(({ status }) => status === 'booked').map(({ id }) => id);
  for (const bookingIds of chunk(activeBookingIds, CANCELLATION_BATCH_SIZE)) {
    await cancelBookings(bookingIds, change);
  }

  await settleWaitlist(input.sessionId);
  return { sessionId: input.sessionId };
}
