import { formatCsv } from '@cavalletto/domain/common/exportFormat';
import type { Locale } from '@cavalletto/domain/common/locale';
import { toDateKey } from '@cavalletto/domain/common/time';
import { getExamResult } from '@cavalletto/domain/exams/outcome';
import type { Roster } from '@cavalletto/domain/exams/roster';
import { formatGrade, HONOURS_GRADE } from '@cavalletto/domain/study-plan/grade';
import { translators } from '../../locales/translators';

const COLUMNS = ['code', 'module', 'date', 'studentNumber', 'name', 'outcome', 'grade'] as const;

export function formatRosterCsv({ session, module, entries }: Roster, locale: Locale): string {
  const { t } = translators[locale];
  const rows = entries.map(({ student, booking }) => {
    const result = getExamResult(booking);
    return [
      module.code,
      module.title,
      toDateKey(session.startsAt),
      student.studentNumber,
      student.fullName,
      result && t(`examManagement.outcomes.${result.outcome}`),
      // A bare number, so that a spreadsheet can average the column.
      booking.grade === HONOURS_GRADE ? formatGrade(booking.grade, locale) : booking.grade,
    ];
  });
  return formatCsv([COLUMNS.map((column) => t(`examManagement.columns.${column}`)), ...rows]);
}
