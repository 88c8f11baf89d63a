import { markRestored } from '@cavalletto/domain/calendar/lessonChanges';
import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getDatabase } from '../common/database';
import { requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { readFollowingLessons, writeLessons } from './lessonRecords';
import { writeStatusNotice } from './timetableNotices';

/** Acts only on cancelled lessons, so a repeated call changes and sends nothing. */
export async function restoreLesson(
  { now }: CallContext,
  { lessonId, scope }: CallableInput<'restoreLesson'>,
): Promise<CallableOutput<'restoreLesson'>> {
  await getDatabase().runTransaction(async (transaction) => {
    const lesson = await requireRecord('lessons', lessonId, transaction);
    const followingLessons = await readFollowingLessons(transaction, lesson, scope);
    const restoredLessons = [lesson, ...followingLessons]
      .filter(({ status }) => status === 'cancelled')
      .map(markRestored);

    writeLessons(transaction, restoredLessons, now);
    await writeStatusNotice(transaction, restoredLessons, now);
  });
  return { lessonId };
}
