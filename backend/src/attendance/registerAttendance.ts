import { isRegistrationOpen } from '@cavalletto/domain/attendance/access';
import { addFailure, hasValidCode } from '@cavalletto/domain/attendance/code';
import { attendanceMessages } from '@cavalletto/domain/attendance/messages';
import { getAttendanceId, isLessonInEnrolment } from '@cavalletto/domain/attendance/summary';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import { getDatabase, getReference } from '../common/database';
import { findRecord, requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { buildAttendance } from './buildAttendance';
import { compareAndSet, retryOnWriteConflict } from './compareAndSet';

function createBlockedError(): RefusalError {
  return new RefusalError('blocked', (locale) => attendanceMessages[locale].blocked);
}

/**
 * Evaluates one code. Right or wrong, it takes effect only by replacing the version of
 * `attendanceAttempts` that it read, so concurrent codes count one at a time and at most five do.
 */
async function commitAttempt(
  { caller, now }: CallContext,
  lesson: Lesson,
  code: string,
): Promise<void> {
  const id = getAttendanceId(lesson.id, caller.id);
  const [record, attendanceWindow, attemptsSnapshot] = await Promise.all([
    findRecord('attendance', id),
    findRecord('attendanceWindows', lesson.id),
    getReference('attendanceAttempts', id).get(),
  ]);
  const attempts = attemptsSnapshot.data() ?? { id, failureTimes: [], isBlocked: false };

  // A retry after a lost reply succeeds, even when the code has rotated since.
  if (record?.present) return;
  if (record) {
    throw new RefusalError('marked_absent', (locale) => attendanceMessages[locale].markedAbsent);
  }
  if (attempts.isBlocked) throw createBlockedError();
  if (!isRegistrationOpen(lesson) || !attendanceWindow?.open) {
    throw new RefusalError('closed', (locale) => attendanceMessages[locale].closed);
  }

  const batch = getDatabase().batch();
  if (hasValidCode(attendanceWindow, now) && code === attendanceWindow.code) {
    compareAndSet(batch, attemptsSnapshot, attempts);
    batch.create(
      getReference('attendance', id),
      buildAttendance(lesson, {
        studentId: caller.id,
        present: true,
        source: 'code',
        recordedAt: now,
      }),
    );
    await batch.commit();
    return;
  }

  const newAttempts = addFailure(attempts, now);
  compareAndSet(batch, attemptsSnapshot, newAttempts);
  await batch.commit();
  if (newAttempts.isBlocked) throw createBlockedError();
  throw new RefusalError('invalid_code', (locale) => attendanceMessages[locale].invalidCode);
}

export async function registerAttendance(
  context: CallContext,
  { lessonId, code }: CallableInput<'registerAttendance'>,
): Promise<CallableOutput<'registerAttendance'>> {
  const lesson = await requireRecord('lessons', lessonId);
  const enrolmentId = getEnrolmentId(context.caller.id, lesson.moduleId);
  const enrolment = await findRecord('enrolments', enrolmentId);
  if (!enrolment || !isLessonInEnrolment(lesson, enrolment)) {
    throw new RefusalError('not_enrolled', (locale) => attendanceMessages[locale].notEnrolled);
  }
  await retryOnWriteConflict(() => commitAttempt(context, lesson, code));
  return { lessonId };
}
