import { MAX_IMPORT_BYTE_COUNT } from '@cavalletto/domain/common/limits';
import type { ImportKind } from '@cavalletto/domain/imports/columns';
import { sumBy } from 'es-toolkit';
import readExcelFile, { type Sheet } from 'read-excel-file/universal';
import { RefusalError } from '../../common/RefusalError';
import { createFileRefusal } from './fileRefusal';
import { findHeader, findMissingFields } from './header';
import { hasContent, normalizeCell, type SheetRow } from './sheet';
import { assertWorkbookLimit, inspectArchive } from './workbookArchive';

interface Workbook {
  sheets: Sheet[];
  paddedDigitCount: number;
}

interface TextSheet extends Sheet {
  rows: SheetRow[];
}

async function openWorkbook(bytes: Uint8Array<ArrayBuffer>): Promise<Workbook> {
  try {
    const { paddedDigitCount } = inspectArchive(bytes);
    return { paddedDigitCount, sheets: await readExcelFile(bytes) };
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    throw createFileRefusal('invalid_file', (messages) => messages.unreadableWorkbook);
  }
}

/** A workbook stores a repeated string once, so its text can be longer than its XML. */
function measureTextLength({ data }: Sheet): number {
  return sumBy(data, (row) => sumBy(row, (cell) => (typeof cell === 'string' ? cell.length : 0)));
}

function formatCell(value: unknown): string {
  // read-excel-file returns the date that the cell displays as a time in UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  return typeof value === 'string' ? normalizeCell(value) : '';
}

function toTextSheet(sheet: Sheet): TextSheet {
  const rows = sheet.data.map((row, index) => ({
    rowNumber: index + 1,
    cells: row.map(formatCell),
  }));
  return { ...sheet, rows: rows.filter(hasContent) };
}

/** Returns the one sheet that has the columns of `kind`, or else the first sheet with content. */
function chooseSheet(sheets: TextSheet[], kind: ImportKind): TextSheet | undefined {
  const matchingSheets = sheets.filter(({ rows }) => {
    const header = findHeader(rows, kind);
    return header && !findMissingFields(header, kind);
  });
  if (matchingSheets.length > 1) {
    const sheetNames = matchingSheets.map(({ sheet }) => sheet);
    throw createFileRefusal('ambiguous_file', (messages) => messages.ambiguousSheets(sheetNames));
  }
  return matchingSheets[0] ?? sheets.find(({ rows }) => rows.length > 0);
}

/** read-excel-file returns numbers without their format, so displayed zeros would be lost. */
function assertNoHiddenZeros(sheet: TextSheet, kind: ImportKind, paddedDigitCount: number): void {
  const columns = findHeader(sheet.rows, kind)?.columns;
  const column = columns?.find(({ field }) => field === 'studentNumber');
  if (!column) return;
  for (const [rowIndex, row] of sheet.data.entries()) {
    const value = row[column.index];
    if (typeof value === 'number' && String(value).length < paddedDigitCount) {
      throw createFileRefusal('ambiguous_file', (messages) =>
        messages.hiddenZeros(rowIndex + 1, String(value)),
      );
    }
  }
}

export async function readWorkbook(
  bytes: Uint8Array<ArrayBuffer>,
  kind: ImportKind,
): Promise<SheetRow[]> {
  const { sheets, paddedDigitCount } = await openWorkbook(bytes);
  assertWorkbookLimit(sumBy(sheets, measureTextLength), MAX_IMPORT_BYTE_COUNT);
  const sheet = chooseSheet(sheets.map(toTextSheet), kind);
  if (!sheet) return [];
  assertNoHiddenZeros(sheet, kind, paddedDigitCount);
  return sheet.rows;
}
