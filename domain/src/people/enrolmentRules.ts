import { chunk, clamp } from 'es-toolkit';
import { mapLocales } from '../common/locale';
import { getAcademicYear, getDayRange, toAcademyMoment } from '../common/time';
import { createFieldIssue } from '../common/validation';
import type { Module } from '../modules/types';
import {
  type EnrolmentSelection,
  MAX_BATCH_ENROLMENT_COUNT,
  MAX_BATCH_PROFILE_COUNT,
  peopleCallables,
} from './callables';
import { peopleMessages } from './messages';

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

/** Splits `selection` by student into requests that are within the limits of `enrolStudents`. */
export function splitEnrolmentSelection(selection: EnrolmentSelection): EnrolmentSelection[] {
  const studentCount = Math.floor(MAX_BATCH_ENROLMENT_COUNT / selection.moduleIds.length);
  return chunk(selection.studentIds, clamp(studentCount, 1, MAX_BATCH_PROFILE_COUNT)).map(
    (studentIds) => ({ ...selection, studentIds }),
  );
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

/** Returns the input schema of `recordPass` with the checks of `findPassIssue` added. */
export function createPassFormSchema(
  module: Pick<Module, 'isGraded'>,
  now: number,
): typeof peopleCallables.recordPass.input {
  return peopleCallables.recordPass.input.superRefine((pass, context) => {
    const issue = findPassIssue(pass, module, now);
    if (!issue) return;
    const message = mapLocales((locale) => peopleMessages[locale][issue.messageKey]);
    context.addIssue({ code: 'custom', ...createFieldIssue(issue.field, message) });
  });
}
