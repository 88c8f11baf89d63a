import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getDatabase } from '../common/database';
import { findRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { closeWindow } from './closeWindow';
import { assertLessonAccess, readLessonAccess } from './lessonAccess';

export async function closeAttendance(
  context: CallContext,
  { lessonId }: CallableInput<'closeAttendance'>,
): Promise<CallableOutput<'closeAttendance'>> {
  const access = await readLessonAccess(context, lessonId);
  // The lesson's teachers can also close a window after a cancellation or after the 7 days.
  if (access.refusalCode === 'forbidden') assertLessonAccess(access);

  await getDatabase().runTransaction(async (transaction) => {
    const attendanceWindow = await findRecord('attendanceWindows', lessonId, transaction);
    if (attendanceWindow?.open) await closeWindow(transaction, attendanceWindow);
  });
  return { lessonId };
}
