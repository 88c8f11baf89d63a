import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getDatabase } from '../common/database';
import { requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';
import { revokePass } from '../study-plan/passRecords';
import { assertActiveStudent } from './enrolmentRecords';
import { assertNotPassedAtExam, toPassAuditValue } from './manualPass';

export async function undoPass(
  context: CallContext,
  { enrolmentId, reason }: CallableInput<'undoPass'>,
): Promise<CallableOutput<'undoPass'>> {
  await getDatabase().runTransaction(async (transaction) => {
    const enrolment = await requireRecord('enrolments', enrolmentId, transaction);
    if (enrolment.state !== 'passed') return;
    assertNotPassedAtExam(enrolment);
    assertActiveStudent(await requireRecord('profiles', enrolment.studentId, transaction));

    revokePass(transaction, enrolment);
    writeAuditEntry(transaction, context, {
      documentPath: `enrolments/${enrolmentId}`,
      previousValue: toPassAuditValue(enrolment),
      newValue: toPassAuditValue({ state: 'in_progress', grade: null, passedAt: null }),
      reason,
    });
  });
  return { enrolmentId };
}
