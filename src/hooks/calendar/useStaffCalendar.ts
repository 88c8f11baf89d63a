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
import type { ExamSession } from '@cavalletto/domain/exams/types';
import type { Module } from '@cavalletto/domain/modules/types';
import {
  queryAcademyExamSessions,
  queryAcademyLessons,
  queryFirstChangedLesson,
} from '../../services/calendar/academyQueries';
import type { LessonFilter } from '../../services/calendar/lessonQueries';
import { combineQueries, mapQuery } from '../common/queryState';
import { useLiveQuery, useLiveQueryStates } from '../common/useLiveQuery';
import type { CalendarData } from './calendarData';
import { useAcademyOfflineCopy } from './useAcademyOfflineCopy';
import { useAcademyReferences, useReferenceRecords } from './useAcademyReferences';
import { type CalendarSelection, getOfflineRange } from './useCalendarSelection';
import { useLessonPages } from './useLessonPages';

const NEXT_LESSON_SEARCH_DAY_COUNT = 366;
/** More than one, because the earliest lessons can be cancelled. */
const NEXT_LESSON_CANDIDATE_COUNT = 10;

function filterLessons(lessons: Lesson[], filter: LessonFilter | null): Lesson[] {
  return lessons.filter((lesson) => !filter || lesson[filter.field] === filter.id);
}

function matchesFilter(
  session: ExamSession,
  filter: LessonFilter | null,
  modules: Map<string, Module> | undefined,
): boolean {
  if (!filter) return true;
  const teacherId = modules?.get(session.moduleId)?.teacherId;
  return { ...session, teacherId }[filter.field] === filter.id;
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
  return range ? findNextLesson(candidates.data ?? loadedLessons, range.startsAt) : null;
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
  const copiedLessons = filterLessons(copy.lessons, filter);
  const isCopied = copy.coversRange(range);
  const pages = useLessonPages(range, filter, isCopied ? copiedLessons : undefined);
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
    const exams = sessions
      .filter((session) => matchesFilter(session, filter, sessionModules.data))
      .map((session) => buildExamEntry(session, null));
    return [...lessons.map(buildLessonEntry), ...exams];
  }

  const { lessons = [], loadMore } = pages.data ?? {};
  // An exam session after the last loaded lesson waits for its page.
  const lastLesson = loadMore && lessons.at(-1);
  const loadedRange = lastLesson ? { ...range, endsAt: lastLesson.startsAt + 1 } : range;
  const entries = listStartingIn(listEntries(lessons), loadedRange);
  const isEmpty = pages.data !== undefined && entries.length === 0;
  const nextLesson = useNextLesson(
    isEmpty ? range.endsAt : undefined,
    filter,
    isCopied ? copiedLessons : [],
  );
  const references = useAcademyReferences(nextLesson ? [buildLessonEntry(nextLesson)] : entries);

  return {
    markers: getDayMarkers(listStartingIn(listEntries([...copiedLessons, ...markerLessons]), week)),
    agenda: mapQuery(combineQueries({ pages, references }), (data) => ({
      entries,
      nextLesson,
      loadMore,
      references: data.references,
      referencesError: references.error ?? sessionModules.error,
    })),
  };
}
