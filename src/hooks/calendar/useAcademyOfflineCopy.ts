import { listDays } from '@cavalletto/domain/calendar/agenda';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { getDayRange, type TimeRange } from '@cavalletto/domain/common/time';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import { uniqBy } from 'es-toolkit';
import { queryOfflineCopy } from '../../services/calendar/academyQueries';
import { useLiveQueries, useLiveQuery } from '../common/useLiveQuery';

// Android reads at most 2 MB from one AsyncStorage value, and a lesson takes about 0.5 KB.
const MAX_PAST_LESSON_COUNT = 300;
const MAX_UPCOMING_LESSON_COUNT = 700;
const MAX_EXAM_SESSION_COUNT = 300;

interface AcademyOfflineCopy {
  lessons: Lesson[];
  sessions: ExamSession[];
  /** Returns true when `lessons` has every lesson that starts in `range`. */
  coversRange: (range: TimeRange) => boolean;
}

/** Follows and stores as much of the academy's current and next week as fits the limits. */
export function useAcademyOfflineCopy(range: TimeRange, now: number): AcademyOfflineCopy {
  // Past days have their own limit, so that in a large academy they cannot displace today.
  const todayStartsAt = getDayRange(now).startsAt;
  const pastRange = { ...range, endsAt: todayStartsAt };
  const upcomingRange = { ...range, startsAt: todayStartsAt };
  const { data: lessonCopies = [] } = useLiveQueries([
    queryOfflineCopy('lessons', 'past', pastRange, MAX_PAST_LESSON_COUNT),
    queryOfflineCopy('lessons', 'upcoming', upcomingRange, MAX_UPCOMING_LESSON_COUNT),
  ]);
  const sessionCopy = useLiveQuery(
    queryOfflineCopy('examSessions', 'all', range, MAX_EXAM_SESSION_COUNT),
  );

  function coversDay({ startsAt, endsAt }: TimeRange): boolean {
    return lessonCopies.some(
      (copy) => copy.range.startsAt <= startsAt && endsAt <= copy.range.endsAt,
    );
  }

  return {
    lessons: uniqBy(
      lessonCopies.flatMap(({ records }) => records),
      ({ id }) => id,
    ),
    sessions: sessionCopy.data?.records ?? [],
    coversRange: (requestedRange) => listDays(requestedRange).every(coversDay),
  };
}
