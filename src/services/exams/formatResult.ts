import type { Locale } from '@cavalletto/domain/common/locale';
import type { ExamResult } from '@cavalletto/domain/exams/outcome';
import { formatGrade } from '@cavalletto/domain/study-plan/grade';
import { translators } from '../../locales/translators';

/** Returns the grade of a pass, such as "28/30", and otherwise the name of the outcome. */
export function formatResult({ outcome, grade }: ExamResult, locale: Locale): string {
  return outcome === 'passed'
    ? formatGrade(grade, locale)
    : translators[locale].t(`examManagement.outcomes.${outcome}`);
}
