import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { findPassIssue } from '@cavalletto/domain/people/enrolmentRules';
import { peopleMessages } from '@cavalletto/domain/people/messages';
import { getDatabase } from '../common/database';
import { isAlreadySaved } from '../common/editConflict';
import { requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';
import { writePass } from '../study-plan/passRecords';
import { assertNotPassedAtExam, toPassAuditValue } from './manualPass';
import { lockReservations, releaseReservations, settleSessions } from './reservations';

/** Marks a module as passed without an exam session or, with `reason`, corrects such a pass. */
export async function recordPass(
  context: CallContext,
  { enrolmentId, reason, ...pass }: CallableInput<'recordPass'>,
): Promise<CallableOutput<'recordPass'>> {
  const sessionIds = await getDatabase().runTransaction(async (transaction) => {
    const enrolment = await requireRecord('enrolments', enrolmentId, transaction);
    assertNotPassedAtExam(enrolment);
    if (isAlreadySaved(enrolment, pass)) return [];
    if (enrolment.state === 'passed' && reason === null) {
      throw new RefusalError('already_passed', (locale) => peopleMessages[locale].alreadyPassed);
    }
    const module = await requireRecord('modules', enrolment.moduleId);
    const issue = findPassIssue(pass, module, context.now);
    if (issue) {
      throw new RefusalError(
        'invalid_input',
        (locale) => peopleMessages[locale][issue.messageKey],
        issue.field,
      );
    }
    const reservations = await lockReservations(transaction, enrolment);

    writePass(transaction, enrolment, {
      ...pass,
      earnedCredits: enrolment.earnedCredits ?? module.credits,
      passedBookingId: null,
    });
    writeAuditEntry(transaction, context, {
      documentPath: `enrolments/${enrolmentId}`,
      previousValue: toPassAuditValue(enrolment),
      newValue: toPassAuditValue({ ...pass, state: 'passed' }),
      reason,
    });
    return releaseReservations(transaction, reservations, context.now);
  });
  await settleSessions(sessionIds);
  return { enrolmentId };
}
