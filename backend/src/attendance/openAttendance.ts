import { randomInt } from 'node:crypto';
import { CODE_LENGTH, hasValidCode } from '@cavalletto/domain/attendance/code';
import type { AttendanceWindow } from '@cavalletto/domain/attendance/types';
import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getDatabase, getReference } from '../common/database';
import type { CallContext } from '../common/runCallable';
import { compareAndSet, retryOnWriteConflict } from './compareAndSet';
import { assertLessonAccess, readLessonAccess } from './lessonAccess';

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

async function ensureValidCode(lessonId: string, now: number): Promise<AttendanceWindow> {
  const snapshot = await getReference('attendanceWindows', lessonId).get();
  const storedWindow = snapshot.data();
  if (storedWindow && hasValidCode(storedWindow, now)) return storedWindow;

  const newWindow = {
    id: lessonId,
    lessonId,
    code: generateCode(),
    codeIssuedAt: Date.now(),
    open: true,
  };
  const batch = getDatabase().batch();
  compareAndSet(batch, snapshot, newWindow);
  // `isAttendanceRecorded` is set here so that concurrent registrations never write the lesson.
  batch.update(getReference('lessons', lessonId), {
    isAttendanceOpen: true,
    isAttendanceRecorded: true,
  });
  await batch.commit();
  return newWindow;
}

/** Returns the current code until it is 60 seconds old, and then a new one. */
export async function openAttendance(
  context: CallContext,
  { lessonId }: CallableInput<'openAttendance'>,
): Promise<CallableOutput<'openAttendance'>> {
  assertLessonAccess(await readLessonAccess(context, lessonId));
  const { code, codeIssuedAt } = await retryOnWriteConflict(() =>
    ensureValidCode(lessonId, context.now),
  );
  return { code, codeIssuedAt };
}
