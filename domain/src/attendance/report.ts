import { groupBy, orderBy, sortBy } from 'es-toolkit';
import type { ExamSession } from '../exams/types';
import type { Module } from '../modules/types';
import type { PublicProfile } from '../people/types';
import type { Enrolment } from '../study-plan/types';
import type { EnrolledStudent } from './attendees';
import { type AttendanceForecast, forecastAttendance } from './forecast';
import {
  type AttendanceHistory,
  type AttendanceSummary,
  type HeldLesson,
  listHeldLessons,
  summarizeAttendance,
} from './summary';

/** One student's attendance in one module. */
export interface AttendanceReport extends AttendanceSummary {
  enrolment: Enrolment;
  /** Latest first. */
  heldLessons: HeldLesson[];
  /** Null when there is no threshold: the module is passed, or has no next exam session. */
  forecast: AttendanceForecast | null;
  /** True when the percentage is below the threshold. */
  isAtRisk: boolean;
}

export type ModuleReport = AttendanceReport & { module: Module };

export type StudentReport = AttendanceReport & { student: PublicProfile };

export function buildAttendanceReport(
  history: AttendanceHistory,
  enrolment: Enrolment,
  nextSession: ExamSession | null,
  now: number,
): AttendanceReport {
  const hasThreshold = nextSession !== null && enrolment.state === 'in_progress';
  const forecast = hasThreshold ? forecastAttendance(history, enrolment, nextSession, now) : null;
  const heldLessons = listHeldLessons(history, enrolment, now);
  return {
    ...summarizeAttendance(history, enrolment, now),
    enrolment,
    heldLessons: sortLatestFirst(heldLessons),
    forecast,
    isAtRisk: forecast?.kind === 'mustAttend' || forecast?.kind === 'unreachable',
  };
}

export function sortLatestFirst<Item extends HeldLesson>(heldLessons: Item[]): Item[] {
  return orderBy(heldLessons, [({ lesson }) => lesson.startsAt], ['desc']);
}

/** Orders `reports` at risk first and passed last, each group from the lowest percentage. */
export function sortByRisk<Report extends AttendanceReport>(reports: Report[]): Report[] {
  return sortBy(reports, [
    ({ isAtRisk }) => !isAtRisk,
    ({ enrolment }) => enrolment.state === 'passed',
    ({ percentage }) => percentage ?? Infinity,
  ]);
}

/** Returns a module's table of students. `records` holds the records of all `students`. */
export function buildStudentReports(
  students: EnrolledStudent[],
  { lessons, records }: AttendanceHistory,
  nextSession: ExamSession | null,
  now: number,
): StudentReport[] {
  const recordsByStudentId = groupBy(records, ({ studentId }) => studentId);
  return students.map(({ student, enrolment }) => {
    const history = { lessons, records: recordsByStudentId[student.id] ?? [] };
    return { ...buildAttendanceReport(history, enrolment, nextSession, now), student };
  });
}
