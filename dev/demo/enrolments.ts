import {
  addDays,
  getAcademicYear,
  getAcademicYearRange,
  getDayRange,
  type TimeRange,
} from '@cavalletto/domain/common/time';
import type { Module } from '@cavalletto/domain/modules/types';
import type { Profile } from '@cavalletto/domain/people/types';
import { buildEnrolment } from '@cavalletto/domain/study-plan/enrolment';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { getRelativeWorkingTime } from './getRelativeTime';
import { TERM_DAY_OFFSETS } from './lessons';
import { FEATURED_STUDENT_ID } from './people';
import { sampleFraction } from './sampleFraction';

/** Returns a grade from 24 to 31. */
export function sampleGrade(key: string): number {
  return 24 + Math.floor(sampleFraction(`grade/${key}`) * 8);
}

/** The current academic year, extended when the demo term crosses 1 September. */
function getCurrentPeriod(now: number): TimeRange {
  const academicYear = getAcademicYearRange(getAcademicYear(now));
  const today = getDayRange(now);
  return {
    startsAt: Math.min(academicYear.startsAt, addDays(today.startsAt, TERM_DAY_OFFSETS.first)),
    endsAt: Math.max(academicYear.endsAt, addDays(today.endsAt, TERM_DAY_OFFSETS.last)),
  };
}

function createPassedEnrolment(
  student: Profile,
  module: Module,
  yearsAgo: number,
  now: number,
): Enrolment {
  const passedAt = getRelativeWorkingTime(
    now,
    180 - 365 * yearsAgo - module.colorIndex * 4,
    '09:30',
  );
  const enrolment = buildEnrolment(
    student.id,
    module.id,
    getAcademicYearRange(getAcademicYear(passedAt)),
  );
  const grade = module.isGraded ? sampleGrade(enrolment.id) : null;
  return { ...enrolment, state: 'passed', grade, passedAt, earnedCredits: module.credits };
}

/**
 * Modules of earlier years are passed, and those of the student's year are in progress.
 * The featured student is not enrolled in MET, and repeats DIS, which locks INC.
 */
export function createEnrolments(student: Profile, modules: Module[], now: number): Enrolment[] {
  const isFeatured = student.id === FEATURED_STUDENT_ID;
  return modules.flatMap((module) => {
    const yearsAgo = (student.year ?? 0) - module.year;
    if (yearsAgo < 0 || (isFeatured && module.id === 'MET')) return [];
    if (yearsAgo === 0 || (isFeatured && module.id === 'DIS'))
      return buildEnrolment(student.id, module.id, getCurrentPeriod(now));
    return createPassedEnrolment(student, module, yearsAgo, now);
  });
}
