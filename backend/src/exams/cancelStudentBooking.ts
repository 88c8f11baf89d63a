import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { bookingMessages } from '@cavalletto/domain/exams/bookingMessages';
import { describeStaffCancellation } from '@cavalletto/domain/exams/managementNotices';
import { getDatabase, getReference } from '../common/database';
import { requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';
import { readExamDetails } from './bookingNotices';
import { writeStudentNotice } from './managementNotices';
import { lockBooking, releaseSeat } from './seats';
import { settleWaitlist } from './settleWaitlist';

/** The office's cancellation of one booking. Unlike the student's own, it has no deadline. */
export async function cancelStudentBooking(
  context: CallContext,
  { bookingId, reason }: CallableInput<'cancelStudentBooking'>,
): Promise<CallableOutput<'cancelStudentBooking'>> {
  const sessionId = await getDatabase().runTransaction(async (transaction) => {
    const { booking, enrolment } = await lockBooking(transaction, bookingId);
    if (booking.status === 'cancelled') return booking.sessionId;
    if (booking.status !== 'booked') {
      throw new RefusalError(
        'outcome_recorded',
        (locale) => bookingMessages[locale].outcomeRecorded,
      );
    }
    const session = await requireRecord('examSessions', booking.sessionId, transaction);
    const exam = await readExamDetails(session);

    releaseSeat(transaction, { booking, enrolment });
    writeStudentNotice(transaction, booking, {
      exam,
      isCancelled: true,
      now: context.now,
      createText: (locale) => describeStaffCancellation(exam, reason, locale),
    });
    writeAuditEntry(transaction, context, {
      documentPath: getReference('bookings', bookingId).path,
      previousValue: { status: 'booked' },
      newValue: { status: 'cancelled' },
      reason,
    });
    return session.id;
  });

  await settleWaitlist(sessionId);
  return { bookingId };
}
