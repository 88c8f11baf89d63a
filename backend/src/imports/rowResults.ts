import type { ImportField } from '@cavalletto/domain/imports/columns';
import type { ImportRow, RowResult } from '@cavalletto/domain/imports/types';
import { compact } from 'es-toolkit';

const MAX_QUOTED_LENGTH = 80;

function abbreviate(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** Names a row by its own cells, for a row that has no valid record. */
function getRowTitle({ cells }: ImportRow): string {
  const fullName = compact([cells.name, cells.surname]).join(' ');
  const keys = compact([cells.email || cells.studentNumber, cells.code]).join(' · ');
  return abbreviate(fullName || cells.title || keys);
}

export function buildRowResult(
  row: ImportRow,
  fields: Pick<RowResult, 'status' | 'detail'> & Partial<RowResult>,
): RowResult {
  return {
    rowNumber: row.rowNumber,
    title: getRowTitle(row),
    field: null,
    cellText: null,
    ...fields,
  };
}

export function buildRefusedResult(
  row: ImportRow,
  field: ImportField | null,
  detail: string,
): RowResult {
  const cellText = field && row.cells[field];
  return buildRowResult(row, {
    status: 'refused',
    detail,
    field,
    cellText: cellText ? abbreviate(cellText) : null,
  });
}
