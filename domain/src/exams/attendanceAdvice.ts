import { countLessonsToReach, listRemainingLessons } from '../attendance/forecast';
import { type AttendanceHistory, summarizeAttendance } from '../attendance/summary';
import type { Enrolment } from '../study-plan/types';
import type { ExamSession } from './types';

export interface AttendanceRecovery {
  /** Consecutive lessons to attend. */
  lessonCount: number;
  /** Start of the last of those lessons. */
  qualifiesAt: number;
}

/**
 * Returns how a student below `session.minAttendancePct` reaches it, or null when the lessons
 * scheduled before `session.bookingClosesAt` are not enough.
 */
export function findAttendanceRecovery(
  history: AttendanceHistory,
  enrolment: Enrolment,
  session: ExamSession,
  now: number,
): AttendanceRecovery | null {
  const lessons = listRemainingLessons(history, enrolment, now).filter(
    ({ startsAt }) => startsAt < session.bookingClosesAt,
  );
  const summary = summarizeAttendance(history, enrolment, now);
  const lessonCount = countLessonsToReach(summary, lessons.length, session.minAttendancePct);
  if (lessonCount === null) return null;
  return { lessonCount, qualifiesAt: lessons[lessonCount - 1]?.startsAt ?? now };
}
