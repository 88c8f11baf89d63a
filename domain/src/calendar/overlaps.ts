import type { TimeRange } from '../common/time';
import type { Lesson } from './types';

/** Returns the `lessons` that take place during one of `intervals`. Back to back is no overlap. */
export function findOverlappingLessons(intervals: TimeRange[], lessons: Lesson[]): Lesson[] {
  return lessons.filter(
    (lesson) =>
      lesson.status !== 'cancelled' &&
      intervals.some(
        ({ startsAt, endsAt }) => lesson.startsAt < endsAt && startsAt < lesson.endsAt,
      ),
  );
}
