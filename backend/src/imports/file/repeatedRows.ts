import type { Locale } from '@cavalletto/domain/common/locale';
import type { ImportField, ImportKind } from '@cavalletto/domain/imports/columns';
import { rowMessages } from '@cavalletto/domain/imports/rowMessages';
import type { ImportRow, RowResult } from '@cavalletto/domain/imports/types';
import { groupBy, uniqBy } from 'es-toolkit';
import { buildRefusedResult, buildRowResult } from '../rowResults';

/** Each list of fields identifies a record. A conflict is reported on the first of them. */
const UNIQUE_KEYS: Record<ImportKind, [ImportField, ...ImportField[]][]> = {
  people: [['email'], ['studentNumber']],
  modules: [['code']],
  enrolments: [
    ['code', 'email'],
    ['code', 'studentNumber'],
  ],
};

/** Reports each exact copy of an earlier row as unchanged. */
export function findRepeatedRows(rows: ImportRow[], locale: Locale): RowResult[] {
  const groups = Object.values(groupBy(rows, ({ cells }) => JSON.stringify(cells)));
  return groups.flatMap(([firstRow, ...copies]) => {
    if (!firstRow) return [];
    const detail = rowMessages[locale].repeatedRow(firstRow.rowNumber);
    return copies.map((row) => buildRowResult(row, { status: 'unchanged', detail }));
  });
}

function groupRowsByKey(rows: ImportRow[], fields: ImportField[]): ImportRow[][] {
  const keyedRows = rows.filter(({ cells }) => fields.every((field) => cells[field]));
  return Object.values(
    groupBy(keyedRows, ({ cells }) =>
      JSON.stringify(fields.map((field) => cells[field])).toLowerCase(),
    ),
  );
}

/** Refuses every row that shares a key with another, because the file does not say which is right. */
export function findConflictingRows(
  rows: ImportRow[],
  kind: ImportKind,
  locale: Locale,
): RowResult[] {
  const results: RowResult[] = [];
  for (const fields of UNIQUE_KEYS[kind]) {
    for (const group of groupRowsByKey(rows, fields)) {
      for (const row of group) {
        const otherRow = group.find((candidate) => candidate !== row);
        if (!otherRow) continue;
        const detail = rowMessages[locale].conflictingRow(otherRow.rowNumber);
        results.push(buildRefusedResult(row, fields[0], detail));
      }
    }
  }
  return uniqBy(results, ({ rowNumber }) => rowNumber);
}
