import {
  type AgendaEntry,
  buildExamEntry,
  buildLessonEntry,
  findNextLesson,
  getDayMarkers,
  listDays,
  listStartingIn,
} from '@cavalletto/domain/calendar/agenda';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { addDays } from '@cavalletto/domain/common/time';
import type { Module } from '@cavalletto/domain/modules/types';
import {
  queryAcademyExamSessions,
  queryAcademyLessons,
  queryFirstChangedLesson,
} from '../../services/calendar/academyQueries';
import type { LessonFilter } from '../../services/calendar/lessonQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery, useLiveQueryStates } from '../common/useLiveQuery';
import type { CalendarData } from './calendarData';
import { useAcademyOfflineCopy } from './useAcademyOfflineCopy';
import { useAcademyReferences, useReferenceRecords } from './useAcademyReferences';
import { type CalendarSelection, getOfflineRange } from './useCalendarSelection';
import { type LessonPages, useLessonPages } from './useLessonPages';

const NEXT_LESSON_SEARCH_DAY_COUNT = 366;
/** More than one, because the earliest lessons can be cancelled. */
const NEXT_LESSON_CANDIDATE_COUNT = 10;

function matchesFilter(
  entry: AgendaEntry,
  filter: LessonFilter | null,
  modules: Map<string, Module> | undefined,
): boolean {
  if (!filter) return true;
  if (entry.kind === 'lesson') return entry.lesson[filter.field] === filter.id;
  const teacherId = modules?.get(entry.session.moduleId)?.teacherId;
  return { ...entry.session, teacherId }[filter.field] === filter.id;
}

/** Searches `loadedLessons` until the server answers, and nothing while `fromTime` is undefined. */
function useNextLesson(
  fromTime: number | undefined,
  filter: LessonFilter | null,
  loadedLessons: Lesson[],
): Lesson | null {
  const range =
    fromTime === undefined
      ? undefined
      : { startsAt: fromTime, endsAt: addDays(fromTime, NEXT_LESSON_SEARCH_DAY_COUNT) };
  const candidates = useLiveQuery(
    range && queryAcademyLessons(range, filter, NEXT_LESSON_CANDIDATE_COUNT),
  );
  const loadedCandidates = loadedLessons.filter(
    (lesson) => !filter || lesson[filter.field] === filter.id,
  );
  return range ? findNextLesson(candidates.data ?? loadedCandidates, range.startsAt) : null;
}

/**
 * Every lesson and exam session that matches `filter`. Days in the offline copy cost no further
 * lesson reads; any other day or week is read in pages, and its markers with two lessons a day.
 */
export function useStaffCalendar(
  { now, range, week }: CalendarSelection,
  filter: LessonFilter | null,
): CalendarData {
  const copy = useAcademyOfflineCopy(getOfflineRange(now), now);
  const isCopied = copy.coversRange(range);
  const queriedPages = useLessonPages(isCopied ? undefined : range, filter);
  const pages: QueryState<LessonPages> = isCopied
    ? { data: { lessons: copy.lessons }, error: null }
    : queriedPages;
  const sessions = useLiveQuery(queryAcademyExamSessions(week)).data ?? copy.sessions;
  const sessionModules = useReferenceRecords(
    'modules',
    filter?.field === 'teacherId' ? sessions.map(({ moduleId }) => moduleId) : [],
  );
  const markerLessons = useLiveQueryStates(
    listDays(week)
      .filter((day) => !copy.coversRange(day))
      .flatMap((day) => [
        queryAcademyLessons(day, filter, 1),
        queryFirstChangedLesson(day, filter),
      ]),
  ).flatMap(({ data }) => data ?? []);

  function listEntries(lessons: Lesson[]): AgendaEntry[] {
    const exams = sessions.map((session) => buildExamEntry(session, null));
    return [...lessons.map(buildLessonEntry), ...exams].filter((entry) =>
      matchesFilter(entry, filter, sessionModules.data),
    );
  }

  const { lessons = [], loadMore } = pages.data ?? {};
  // An exam session after the last loaded lesson waits for its page.
  const lastLesson = loadMore && lessons.at(-1);
  const loadedRange = lastLesson ? { ...range, endsAt: lastLesson.startsAt + 1 } : range;
  const entries = listStartingIn(listEntries(lessons), loadedRange);
  const isEmpty = pages.data !== undefined && entries.length === 0;
  const nextLesson = useNextLesson(isEmpty ? range.endsAt : undefined, filter, lessons);
  const references = useAcademyReferences(nextLesson ? [buildLessonEntry(nextLesson)] : entries);

  return {
    markers: getDayMarkers(listStartingIn(listEntries([...copy.lessons, ...markerLessons]), week)),
    agenda: mapQuery(combineQueries({ pages, references }), (data) => ({
      entries,
      nextLesson,
      loadMore,
      references: data.references,
    })),
  };
}
