import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import { getDatabase } from '../common/database';
import { findRecord, requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { findWaitlistEntry, removeWaitlistEntry } from './waitlistEntries';

export async function leaveWaitlist(
  { caller }: CallContext,
  { sessionId }: CallableInput<'leaveWaitlist'>,
): Promise<CallableOutput<'leaveWaitlist'>> {
  const { moduleId } = await requireRecord('examSessions', sessionId);
  await getDatabase().runTransaction(async (transaction) => {
    const enrolment = await findRecord(
      'enrolments',
      getEnrolmentId(caller.id, moduleId),
      transaction,
    );
    const entry = await findWaitlistEntry(enrolment);
    if (entry?.sessionId === sessionId) removeWaitlistEntry(transaction, entry, enrolment);
  });
  return { sessionId };
}
