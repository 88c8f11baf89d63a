import {
  buildLessonEntry,
  type ExamEntry,
  findNextLesson,
  getDayMarkers,
  listStartingIn,
} from '@cavalletto/domain/calendar/agenda';
import { DAYS_PER_WEEK } from '@cavalletto/domain/calendar/series';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { addDays } from '@cavalletto/domain/common/time';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import type { CalendarData } from './calendarData';
import { type CalendarSelection, getOfflineRange } from './useCalendarSelection';
import { useLessonReferences } from './useLessonReferences';

/** Builds the calendar of a student or teacher from all of their `lessons` and `exams`. */
export function usePersonalCalendar(
  { now, range, week }: CalendarSelection,
  lessons: QueryState<Lesson[]>,
  exams: ExamEntry[],
): CalendarData {
  const allEntries = [...(lessons.data ?? []).map(buildLessonEntry), ...exams];
  const entries = listStartingIn(allEntries, range);
  const nextLesson = findNextLesson(lessons.data ?? [], Math.max(range.endsAt, now));
  const references = useLessonReferences(
    entries.length === 0 && nextLesson ? [buildLessonEntry(nextLesson)] : entries,
  );

  // Stores the names of days that were never opened. The list does not wait for them.
  const offlineStartsAt = getOfflineRange(now).startsAt;
  useLessonReferences(allEntries.filter(({ startsAt }) => startsAt >= offlineStartsAt));

  // A swipe on the week strip reveals the adjacent weeks before it selects one.
  const markedRange = {
    startsAt: addDays(week.startsAt, -DAYS_PER_WEEK),
    endsAt: addDays(week.endsAt, DAYS_PER_WEEK),
  };
  return {
    markers: getDayMarkers(listStartingIn(allEntries, markedRange)),
    agenda: mapQuery(combineQueries({ lessons, references }), (data) => ({
      entries,
      nextLesson,
      references: data.references,
    })),
  };
}
