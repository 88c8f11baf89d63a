import { getAcademicYear, getDayRange, toAcademyMoment } from '../common/time';
import type { Module } from '../modules/types';

const JULY_AND_AUGUST_MONTH_INDEXES = [6, 7];

export interface PassIssue {
  field: 'grade' | 'passedAt';
  /** Key of the reason in `peopleMessages`. */
  messageKey: 'gradeRequired' | 'gradeNotAllowed' | 'futurePassDate';
}

/** Returns null in July and August, when an enrolment can be for the ending year or the next. */
export function getDefaultAcademicYear(now: number): number | null {
  const isSummer = JULY_AND_AUGUST_MONTH_INDEXES.includes(toAcademyMoment(now).month());
  return isSummer ? null : getAcademicYear(now);
}

/** Validates a pass recorded without an exam session. Returns null when it is valid. */
export function findPassIssue(
  { grade, passedAt }: { grade: number | null; passedAt: number },
  { isGraded }: Pick<Module, 'isGraded'>,
  now: number,
): PassIssue | null {
  if (isGraded && grade === null) return { field: 'grade', messageKey: 'gradeRequired' };
  if (!isGraded && grade !== null) return { field: 'grade', messageKey: 'gradeNotAllowed' };
  if (passedAt >= getDayRange(now).endsAt)
    return { field: 'passedAt', messageKey: 'futurePassDate' };
  return null;
}
