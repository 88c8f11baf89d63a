import { attendanceMessages } from '@cavalletto/domain/attendance/messages';
import { isLessonInEnrolment } from '@cavalletto/domain/attendance/summary';
import type { Attendance } from '@cavalletto/domain/attendance/types';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import { isEqual, pick, uniq } from 'es-toolkit';
import { getDatabase, getReference } from '../common/database';
import { findRecords } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';
import { buildAttendance } from './buildAttendance';
import { assertLessonAccess, readLessonAccess } from './lessonAccess';

const AUDITED_FIELDS = ['present', 'source'] satisfies (keyof Attendance)[];

async function assertStudentsEnrolled(lesson: Lesson, studentIds: string[]): Promise<void> {
  const enrolmentIds = studentIds.map((studentId) => getEnrolmentId(studentId, lesson.moduleId));
  const enrolments = await findRecords('enrolments', enrolmentIds);
  if (enrolments.every((enrolment) => enrolment && isLessonInEnrolment(lesson, enrolment))) return;
  throw new RefusalError('not_enrolled', (locale) => attendanceMessages[locale].studentNotEnrolled);
}

/** Overwrites the record of each of `studentIds`. A correction by staff is also audited. */
export async function markAttendance(
  context: CallContext,
  { lessonId, studentIds, present, reason }: CallableInput<'markAttendance'>,
): Promise<CallableOutput<'markAttendance'>> {
  const access = await readLessonAccess(context, lessonId);
  assertLessonAccess(access);
  const isCorrection = context.caller.role === 'staff';
  if (isCorrection && reason === null) {
    throw new RefusalError(
      'reason_required',
      (locale) => attendanceMessages[locale].reasonRequired,
      'reason',
    );
  }
  await assertStudentsEnrolled(access.lesson, studentIds);

  const newRecords = uniq(studentIds).map((studentId) =>
    buildAttendance(access.lesson, {
      studentId,
      present,
      source: 'teacher',
      recordedAt: context.now,
    }),
  );
  const recordIds = newRecords.map(({ id }) => id);
  await getDatabase().runTransaction(async (transaction) => {
    const storedRecords = await findRecords('attendance', recordIds, transaction);
    for (const [index, record] of newRecords.entries()) {
      const storedRecord = storedRecords[index];
      const previousValue = storedRecord ? pick(storedRecord, AUDITED_FIELDS) : null;
      const newValue = pick(record, AUDITED_FIELDS);
      if (isEqual(previousValue, newValue)) continue;

      const reference = getReference('attendance', record.id);
      transaction.set(reference, record);
      if (isCorrection) {
        const change = { documentPath: reference.path, previousValue, newValue, reason };
        writeAuditEntry(transaction, context, change);
      }
    }
    transaction.update(getReference('lessons', lessonId), { isAttendanceRecorded: true });
  });
  return { lessonId };
}
