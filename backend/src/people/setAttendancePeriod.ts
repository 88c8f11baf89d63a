import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getDayRange } from '@cavalletto/domain/common/time';
import { pick } from 'es-toolkit';
import { encodeTimes, getDatabase, getReference } from '../common/database';
import { isAlreadySaved } from '../common/editConflict';
import { requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';

/** The period includes the whole days of `firstDayAt` and `lastDayAt`. */
export async function setAttendancePeriod(
  context: CallContext,
  { enrolmentId, firstDayAt, lastDayAt }: CallableInput<'setAttendancePeriod'>,
): Promise<CallableOutput<'setAttendancePeriod'>> {
  const reference = getReference('enrolments', enrolmentId);
  const period = {
    attendanceStartsAt: getDayRange(firstDayAt).startsAt,
    attendanceEndsAt: getDayRange(lastDayAt).endsAt,
  };
  await getDatabase().runTransaction(async (transaction) => {
    const enrolment = await requireRecord('enrolments', enrolmentId, transaction);
    if (isAlreadySaved(enrolment, period)) return;

    transaction.update(reference, encodeTimes(period));
    writeAuditEntry(transaction, context, {
      documentPath: reference.path,
      previousValue: pick(enrolment, ['attendanceStartsAt', 'attendanceEndsAt']),
      newValue: period,
      reason: null,
    });
  });
  return { enrolmentId };
}
