import { formatDate } from '@cavalletto/domain/common/formatDate';
import type { Locale } from '@cavalletto/domain/common/locale';
import { isSameDay } from '@cavalletto/domain/common/time';
import { cellSchemas } from '@cavalletto/domain/imports/cells';
import type { ImportRow } from '@cavalletto/domain/imports/types';
import type { Module } from '@cavalletto/domain/modules/types';
import { findPassIssue } from '@cavalletto/domain/people/enrolmentRules';
import { peopleMessages } from '@cavalletto/domain/people/messages';
import { formatGrade } from '@cavalletto/domain/study-plan/grade';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import * as z from 'zod';
import { RefusalError } from '../../common/RefusalError';
import type { Pass } from '../../study-plan/passRecords';
import { createRowRefusal, parseCells } from './rowChecks';

export type ImportedPass = Pick<Pass, 'grade' | 'passedAt'>;

const passCellsSchema = z.object({
  grade: cellSchemas.grade.optional(),
  examDate: cellSchemas.date.optional(),
});

/** Returns null for a row with neither a grade nor an exam date. */
export function parsePass(row: ImportRow, locale: Locale): ImportedPass | null {
  const { grade, examDate } = parseCells(passCellsSchema, row, locale);
  if (grade === undefined && examDate === undefined) return null;
  if (grade === undefined) throw createRowRefusal('grade', (messages) => messages.gradeRequired);
  if (examDate === undefined) {
    throw createRowRefusal('examDate', (messages) => messages.examDateRequired);
  }
  return { grade, passedAt: examDate };
}

function assertSamePass({ grade, passedAt }: Enrolment, pass: ImportedPass): void {
  if (grade !== pass.grade) {
    throw createRowRefusal('grade', (messages, locale) =>
      messages.gradeDiffers(formatGrade(grade, locale)),
    );
  }
  if (passedAt !== null && !isSameDay(passedAt, pass.passedAt)) {
    throw createRowRefusal('examDate', (messages, locale) =>
      messages.examDateDiffers(formatDate(passedAt, 'dayMonthYear', locale)),
    );
  }
}

/** Returns `enrolment` with `pass`. It refuses the row rather than change an earlier pass. */
export function applyPass(
  enrolment: Enrolment,
  pass: ImportedPass,
  module: Module,
  now: number,
): Enrolment {
  if (enrolment.state === 'passed') {
    assertSamePass(enrolment, pass);
    return enrolment;
  }
  const issue = findPassIssue(pass, module, now);
  if (issue) {
    throw new RefusalError(
      'invalid_row',
      (locale) => peopleMessages[locale][issue.messageKey],
      issue.field,
    );
  }
  // A booked exam contradicts a past grade, and a released seat cannot be given back.
  if (enrolment.activeBookingId || enrolment.activeWaitlistEntryId) {
    throw createRowRefusal('grade', (messages) => messages.examReserved);
  }
  return { ...enrolment, ...pass, state: 'passed', earnedCredits: module.credits };
}
