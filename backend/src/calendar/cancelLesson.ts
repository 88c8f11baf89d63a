import { markCancelled } from '@cavalletto/domain/calendar/lessonChanges';
import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getDatabase, getReference } from '../common/database';
import { requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { readFollowingLessons, writeLessons } from './lessonRecords';
import { writeStatusNotice } from './timetableNotices';

/** Skips lessons that are already cancelled, so a repeated call changes and sends nothing. */
export async function cancelLesson(
  { now }: CallContext,
  { lessonId, scope, changeNote }: CallableInput<'cancelLesson'>,
): Promise<CallableOutput<'cancelLesson'>> {
  await getDatabase().runTransaction(async (transaction) => {
    const lesson = await requireRecord('lessons', lessonId, transaction);
    const followingLessons = await readFollowingLessons(transaction, lesson, scope);
    const activeLessons = [lesson, ...followingLessons].filter(
      ({ status }) => status !== 'cancelled',
    );
    const cancelledLessons = activeLessons.map((active) => markCancelled(active, changeNote));

    for (const { id } of activeLessons.filter(({ isAttendanceOpen }) => isAttendanceOpen)) {
      transaction.update(getReference('attendanceWindows', id), { open: false });
    }
    writeLessons(transaction, cancelledLessons, now);
    await writeStatusNotice(transaction, cancelledLessons, now);
  });
  return { lessonId };
}
