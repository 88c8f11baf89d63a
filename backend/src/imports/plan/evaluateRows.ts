import type { Locale } from '@cavalletto/domain/common/locale';
import { FIELD_HEADERS, IMPORT_FIELDS, type ImportField } from '@cavalletto/domain/imports/columns';
import { rowMessages } from '@cavalletto/domain/imports/rowMessages';
import type { ImportRow, RowResult, TextsByField } from '@cavalletto/domain/imports/types';
import { pickBy } from 'es-toolkit';
import { RefusalError } from '../../common/RefusalError';
import { buildRefusedResult, buildRowResult } from '../rowResults';
import type { Chunk, RowChange } from './types';

/** The column of each form field whose name differs from it. */
const COLUMNS_BY_FORM_FIELD: Record<string, ImportField> = {
  fullName: 'name',
  passedAt: 'examDate',
  prerequisiteIds: 'prerequisites',
  teacherId: 'teacher',
};

/** Returns "Year: 2 · Role: Student", or with `previousTexts` only the changes: "Year: 1 → 2". */
function formatDetail(texts: TextsByField, previousTexts: TextsByField, locale: Locale): string {
  return (Object.keys(texts) as ImportField[])
    .filter((field) => texts[field] && texts[field] !== previousTexts[field])
    .map((field) => {
      const previousText = previousTexts[field] ? `${previousTexts[field]} → ` : '';
      return `${FIELD_HEADERS[field][locale]}: ${previousText}${texts[field]}`;
    })
    .join(' · ');
}

function toAcceptedResult<Model>(
  row: ImportRow,
  { stored, record, title, formatFields }: RowChange<Model>,
  locale: Locale,
): RowResult {
  const texts = formatFields(record);
  if (stored && record !== stored) {
    const detail = formatDetail(texts, formatFields(stored), locale);
    return buildRowResult(row, { status: 'updated', title, detail });
  }
  const status = stored ? 'unchanged' : 'new';
  const textsBesideTitle = pickBy(texts, (text) => text !== title);
  return buildRowResult(row, { status, title, detail: formatDetail(textsBesideTitle, {}, locale) });
}

function toRefusedResult(row: ImportRow, error: RefusalError, locale: Locale): RowResult {
  const { message, field = '' } = error.toRefusal(locale);
  const column = COLUMNS_BY_FORM_FIELD[field] ?? IMPORT_FIELDS.find((name) => name === field);
  return buildRefusedResult(row, column ?? null, message);
}

function claimKeys(rowNumbersByKey: Map<string, number>, keys: string[], rowNumber: number): void {
  const [otherRowNumber] = keys.flatMap((key) => rowNumbersByKey.get(key) ?? []);
  if (otherRowNumber !== undefined) {
    throw new RefusalError('invalid_row', (locale) =>
      rowMessages[locale].conflictingRow(otherRowNumber),
    );
  }
  for (const key of keys) rowNumbersByKey.set(key, rowNumber);
}

/**
 * Calls `evaluateRow` for each row in order. A RefusalError refuses that row only.
 * `changes` holds the rows that create or update a record; `onChange` sees each before the next row.
 */
export async function evaluateRows<Model>(
  { rows, caller: { locale } }: Chunk,
  evaluateRow: (row: ImportRow) => RowChange<Model> | Promise<RowChange<Model>>,
  onChange?: (change: RowChange<Model>) => void,
): Promise<{ results: RowResult[]; changes: RowChange<Model>[] }> {
  const results: RowResult[] = [];
  const changes: RowChange<Model>[] = [];
  const rowNumbersByKey = new Map<string, number>();
  for (const row of rows) {
    try {
      const change = await evaluateRow(row);
      claimKeys(rowNumbersByKey, change.uniqueKeys, row.rowNumber);
      results.push(toAcceptedResult(row, change, locale));
      if (change.record === change.stored) continue;
      changes.push(change);
      onChange?.(change);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      results.push(toRefusedResult(row, error, locale));
    }
  }
  return { results, changes };
}
