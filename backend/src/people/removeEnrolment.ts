import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { peopleMessages } from '@cavalletto/domain/people/messages';
import { pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getDatabase, getReference } from '../common/database';
import { findRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';
import { lockReservations, releaseReservations, settleSessions } from './reservations';

/** Attendance records are kept, so enrolling the student again restores their history. */
export async function removeEnrolment(
  context: CallContext,
  { enrolmentId }: CallableInput<'removeEnrolment'>,
): Promise<CallableOutput<'removeEnrolment'>> {
  const reference = getReference('enrolments', enrolmentId);
  const sessionIds = await getDatabase().runTransaction(async (transaction) => {
    const enrolment = await findRecord('enrolments', enrolmentId, transaction);
    if (!enrolment) return [];
    if (enrolment.state === 'passed') {
      throw new RefusalError('already_passed', (locale) => peopleMessages[locale].passedEnrolment);
    }
    const reservations = await lockReservations(transaction, enrolment);

    const releasedSessionIds = releaseReservations(transaction, reservations, context.now);
    transaction.delete(reference);
    transaction.update(getReference('profiles', enrolment.studentId), {
      moduleIds: FieldValue.arrayRemove(enrolment.moduleId),
    });
    writeAuditEntry(transaction, context, {
      documentPath: reference.path,
      previousValue: pick(enrolment, ['state', 'attendanceStartsAt', 'attendanceEndsAt']),
      newValue: null,
      reason: null,
    });
    return releasedSessionIds;
  });
  await settleSessions(sessionIds);
  return { enrolmentId };
}
