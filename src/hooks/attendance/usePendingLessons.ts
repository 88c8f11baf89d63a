import { isAttendancePending } from '@cavalletto/domain/attendance/access';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { getDayRange } from '@cavalletto/domain/common/time';
import { queryUnrecordedLessons } from '../../services/attendance/registerQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';
import { useNow } from '../common/useNow';

const PAGE_SIZE = 30;

export interface PendingLessons {
  lessons: Lesson[];
  hasNextPage: boolean;
}

/** Returns the academy's pending lessons, latest first: today's, and `pageCount` earlier pages. */
export function usePendingLessons(pageCount = 1): QueryState<PendingLessons> {
  const now = useNow();
  const today = getDayRange(now);
  const maxCount = pageCount * PAGE_SIZE;
  // Today has its own query, so that lessons which have not ended take no room in a page.
  const state = combineQueries({
    todayLessons: useLiveQuery(queryUnrecordedLessons(today)),
    earlierLessons: useLiveQuery(
      queryUnrecordedLessons({ startsAt: 0, endsAt: today.startsAt }, maxCount + 1),
    ),
  });
  return mapQuery(state, ({ todayLessons, earlierLessons }) => ({
    lessons: [...todayLessons, ...earlierLessons.slice(0, maxCount)].filter((lesson) =>
      isAttendancePending(lesson, now),
    ),
    hasNextPage: earlierLessons.length > maxCount,
  }));
}
