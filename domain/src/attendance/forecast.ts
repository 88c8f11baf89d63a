import { minBy, range, sortBy } from 'es-toolkit';
import type { Lesson } from '../calendar/types';
import type { ExamSession } from '../exams/types';
import type { Enrolment } from '../study-plan/types';
import {
  type AttendanceHistory,
  type AttendanceSummary,
  calculatePercentage,
  isLessonInEnrolment,
  meetsThreshold,
  summarizeAttendance,
} from './summary';

/** What a student can still miss, or must attend, before booking closes for an exam session. */
export interface AttendanceForecast {
  /** `final` and `unreachable`: the remaining lessons cannot change whether the threshold is met. */
  kind: 'canMiss' | 'mustAttend' | 'final' | 'unreachable';
  lessonCount: number;
  minAttendancePct: number;
}

/** Returns the exam session whose `minAttendancePct` is a module's threshold. */
export function findNextExamSession(sessions: ExamSession[], now: number): ExamSession | null {
  const upcomingSessions = sessions.filter(
    ({ startsAt, status }) => startsAt > now && (status === 'open' || status === 'closed'),
  );
  return minBy(upcomingSessions, ({ startsAt }) => startsAt) ?? null;
}

/** Returns the lessons that will count for `enrolment` but are not held yet, earliest first. */
export function listRemainingLessons(
  history: AttendanceHistory,
  enrolment: Enrolment,
  now: number,
): Lesson[] {
  const recordedLessonIds = new Set(history.records.map((record) => record.lessonId));
  const remainingLessons = history.lessons
    .filter((lesson) => lesson.status !== 'cancelled' && isLessonInEnrolment(lesson, enrolment))
    .filter((lesson) => lesson.endsAt > now && !recordedLessonIds.has(lesson.id));
  return sortBy(remainingLessons, ['startsAt']);
}

/**
 * Returns how many consecutive lessons the student must attend to reach `minAttendancePct`,
 * or null when `remainingCount` lessons are not enough.
 */
export function countLessonsToReach(
  { presentCount, heldCount }: AttendanceSummary,
  remainingCount: number,
  minAttendancePct: number,
): number | null {
  const lessonCount = range(remainingCount + 1).find((count) =>
    meetsThreshold(calculatePercentage(presentCount + count, heldCount + count), minAttendancePct),
  );
  return lessonCount ?? null;
}

/** Returns how many of `remainingCount` lessons the student can miss, attending the others. */
function countMissableLessons(
  { presentCount, heldCount }: AttendanceSummary,
  remainingCount: number,
  minAttendancePct: number,
): number {
  const finalPercentages = range(1, remainingCount + 1).map((missedCount) =>
    calculatePercentage(presentCount + remainingCount - missedCount, heldCount + remainingCount),
  );
  return finalPercentages.filter((percentage) => meetsThreshold(percentage, minAttendancePct))
    .length;
}

/** Only lessons that start before `bookingClosesAt` count: attendance is checked at booking. */
export function forecastAttendance(
  history: AttendanceHistory,
  enrolment: Enrolment,
  { bookingClosesAt, minAttendancePct }: ExamSession,
  now: number,
): AttendanceForecast {
  const summary = summarizeAttendance(history, enrolment, now);
  const remainingCount = listRemainingLessons(history, enrolment, now).filter(
    ({ startsAt }) => startsAt < bookingClosesAt,
  ).length;

  if (meetsThreshold(summary.percentage, minAttendancePct)) {
    const lessonCount = countMissableLessons(summary, remainingCount, minAttendancePct);
    return { kind: remainingCount > 0 ? 'canMiss' : 'final', lessonCount, minAttendancePct };
  }
  const lessonCount = countLessonsToReach(summary, remainingCount, minAttendancePct);
  return lessonCount === null
    ? { kind: 'unreachable', lessonCount: 0, minAttendancePct }
    : { kind: 'mustAttend', lessonCount, minAttendancePct };
}
