import * as z from 'zod';
import type { Locale, Localized } from '../common/locale';

export const MIN_GRADE = 18;
export const MAX_GRADE = 30;
/** Stored value of "30 e lode". */
export const HONOURS_GRADE = 31;

const UNGRADED_PASS_LABEL: Localized<string> = { en: 'Passed', it: 'Idoneità' };

export const gradeSchema = z.number().int().min(MIN_GRADE).max(HONOURS_GRADE);

/** Formats the grade of a pass. A null `grade` is a pass in a module that is not graded. */
export function formatGrade(grade: number | null, locale: Locale): string {
  if (grade === null) return UNGRADED_PASS_LABEL[locale];
  return grade === HONOURS_GRADE ? '30 e lode' : `${grade}/${MAX_GRADE}`;
}

/** Formats `averageGrade` with one decimal: "28.1" in English and "28,1" in Italian. */
export function formatAverageGrade(averageGrade: number, locale: Locale): string {
  return averageGrade.toLocaleString(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}
