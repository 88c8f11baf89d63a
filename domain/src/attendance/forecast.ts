import { range, sortBy } from 'es-toolkit';
import type { Lesson } from '../calendar/types';
import type { Enrolment } from '../study-plan/types';
import {
  type AttendanceHistory,
  type AttendanceSummary,
  calculatePercentage,
  isLessonInEnrolment,
  meetsThreshold,
} from './summary';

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
