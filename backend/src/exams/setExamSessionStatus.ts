import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { formatDate } from '@cavalletto/domain/common/formatDate';
import { isPastDeadline } from '@cavalletto/domain/exams/bookingChecks';
import { managementMessages } from '@cavalletto/domain/exams/managementMessages';
import { getDatabase } from '../common/database';
import { requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { assertNotCancelled, assertNotHeld, writeSessionStatus } from './sessionStatus';
import { settleWaitlist } from './settleWaitlist';

/** Closes or reopens booking. Existing bookings and the waiting list are kept. */
export async function setExamSessionStatus(
  context: CallContext,
  { sessionId, status }: CallableInput<'setExamSessionStatus'>,
): Promise<CallableOutput<'setExamSessionStatus'>> {
  await getDatabase().runTransaction(async (transaction) => {
    const session = await requireRecord('examSessions', sessionId, transaction);
    if (session.status === status) return;
    assertNotCancelled(session);
    assertNotHeld(session);
    if (status === 'open' && isPastDeadline(session, context.now)) {
      throw new RefusalError('window', (locale) =>
        managementMessages[locale].deadlinePassed(
          formatDate(session.bookingClosesAt, 'shortDateTime', locale),
        ),
      );
    }
    writeSessionStatus(transaction, context, session, status);
  });

  await settleWaitlist(sessionId);
  return { sessionId };
}
