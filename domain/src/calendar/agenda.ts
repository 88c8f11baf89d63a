import { minBy, range as listIndices, sumBy } from 'es-toolkit';
import { addDays, getDayRange, HOUR_MS, type TimeRange, toDateKey } from '../common/time';
import type { ExamSession } from '../exams/types';
import { countDaysBetween } from './series';
import type { Lesson } from './types';

export interface LessonEntry {
  kind: 'lesson';
  id: string;
  startsAt: number;
  lesson: Lesson;
}

export interface ExamEntry {
  kind: 'exam';
  id: string;
  startsAt: number;
  session: ExamSession;
  /** The student's booking. Null in the calendar of a teacher or of staff. */
  bookingId: string | null;
}

export type AgendaEntry = LessonEntry | ExamEntry;

/** `changed` marks a day on which something is changed or cancelled. */
export type DayMarker = 'scheduled' | 'changed';

export function buildLessonEntry(lesson: Lesson): LessonEntry {
  return { kind: 'lesson', id: lesson.id, startsAt: lesson.startsAt, lesson };
}

export function buildExamEntry(session: ExamSession, bookingId: string | null): ExamEntry {
  return { kind: 'exam', id: session.id, startsAt: session.startsAt, session, bookingId };
}

export function isInRange(time: number, range: TimeRange): boolean {
  return time >= range.startsAt && time < range.endsAt;
}

/** Returns the `items` that start in `range`, earliest first. */
export function listStartingIn<Item extends { startsAt: number }>(
  items: Item[],
  range: TimeRange,
): Item[] {
  return items
    .filter(({ startsAt }) => isInRange(startsAt, range))
    .sort((first, second) => first.startsAt - second.startsAt);
}

/** Splits `range`, which starts and ends at midnight, into its days. */
export function listDays(range: TimeRange): TimeRange[] {
  return listIndices(countDaysBetween(range.startsAt, range.endsAt)).map((dayIndex) =>
    getDayRange(addDays(range.startsAt, dayIndex)),
  );
}

export function isLessonInProgress(lesson: Lesson, now: number): boolean {
  return lesson.status !== 'cancelled' && isInRange(now, lesson);
}

export function findNextLesson(lessons: Lesson[], fromTime: number): Lesson | null {
  const laterLessons = lessons.filter(
    ({ status, startsAt }) => status !== 'cancelled' && startsAt >= fromTime,
  );
  return minBy(laterLessons, ({ startsAt }) => startsAt) ?? null;
}

/** Returns the marker of each day that has an entry, by date key. */
export function getDayMarkers(entries: AgendaEntry[]): Record<string, DayMarker> {
  const markers: Record<string, DayMarker> = {};
  for (const entry of entries) {
    const { status } = entry.kind === 'lesson' ? entry.lesson : entry.session;
    const dateKey = toDateKey(entry.startsAt);
    if (status === 'changed' || status === 'cancelled') markers[dateKey] = 'changed';
    else markers[dateKey] ??= 'scheduled';
  }
  return markers;
}

/** Counts what takes place: cancelled lessons and exam sessions are left out. */
export function summarizeEntries(entries: AgendaEntry[]): {
  lessonCount: number;
  hourCount: number;
  examCount: number;
} {
  const lessons = entries
    .flatMap((entry) => (entry.kind === 'lesson' ? entry.lesson : []))
    .filter(({ status }) => status !== 'cancelled');
  const exams = entries.filter(
    (entry) => entry.kind === 'exam' && entry.session.status !== 'cancelled',
  );
  return {
    lessonCount: lessons.length,
    hourCount: sumBy(lessons, ({ startsAt, endsAt }) => endsAt - startsAt) / HOUR_MS,
    examCount: exams.length,
  };
}
