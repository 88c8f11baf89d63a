import type { TimeRange } from '../common/time';
import type { Module } from '../modules/types';
import type { Enrolment } from './types';

/** A module with one student's enrolment in it, or null when the student is not enrolled. */
export interface ModuleProgress {
  module: Module;
  enrolment: Enrolment | null;
}

export function getEnrolmentId(studentId: string, moduleId: string): string {
  return `${studentId}_${moduleId}`;
}

export function buildEnrolment(
  studentId: string,
  moduleId: string,
  attendancePeriod: TimeRange,
): Enrolment {
  return {
    id: getEnrolmentId(studentId, moduleId),
    studentId,
    moduleId,
    state: 'in_progress',
    grade: null,
    passedAt: null,
    earnedCredits: null,
    passedBookingId: null,
    attendanceStartsAt: attendancePeriod.startsAt,
    attendanceEndsAt: attendancePeriod.endsAt,
    activeBookingId: null,
    activeWaitlistEntryId: null,
  };
}

export function findMissingPrerequisites(prerequisites: ModuleProgress[]): Module[] {
  return prerequisites
    .filter(({ enrolment }) => enrolment?.state !== 'passed')
    .map(({ module }) => module);
}
