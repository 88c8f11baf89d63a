import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from '@cavalletto/domain/common/limits';
import type { CallableInput } from '@cavalletto/domain/callables';
import { isMonthFirstDate } from '@cavalletto/domain/imports/dateCell';
import type { ImportFile, ImportRow, TextsByField } from '@cavalletto/domain/imports/types';
import { isEqual, partition } from 'es-toolkit';
import { createFileRefusal } from './fileRefusal';
import { type Header, requireHeader } from './header';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import type { SheetRow } from './sheet';

interface Table extends Pick<ImportFile, 'headers' | 'ignoredHeaders' | 'rows'> {
  /** Rows with content past the header's last cell, as when a name contains the separator. */
  misalignedRows: ImportRow[];
}

function selectCells({ cells }: SheetRow, columns: Header['columns']): TextsByField {
  return Object.fromEntries(columns.map(({ field, index }) => [field, cells[index] ?? '']));
}

function listDataRows(sheetRows: SheetRow[], header: Header): SheetRow[] {
  const rowsBelowHeader = sheetRows.filter(({ rowNumber }) => rowNumber > header.rowNumber);
  if (rowsBelowHeader.length > MAX_IMPORT_ROW_COUNT) {
    throw createFileRefusal('file_too_large', (messages) => messages.tooManyRows);
  }
  // A printed list repeats its header on each page.
  const dataRows = rowsBelowHeader.filter(({ cells }) => !isEqual(cells, header.cells));
  if (dataRows.length === 0) throw createFileRefusal('invalid_file', (messages) => messages.noRows);
  return dataRows;
}

/** In a file that has 06/25/2025, reading 06/07/2025 as 6 July would be a silent error. */
function assertDayFirstDates(rows: ImportRow[]): void {
  for (const { rowNumber, cells } of rows) {
    const { examDate } = cells;
    if (examDate && isMonthFirstDate(examDate)) {
      throw createFileRefusal('ambiguous_file', (messages) =>
        messages.monthFirstDates(rowNumber, examDate),
      );
    }
  }
}

/** Reads the cells of the columns that `kind` knows, or refuses the whole file. */
export async function readTable({
  kind,
  fileName,
  base64,
}: CallableInput<'parseImportFile'>): Promise<Table> {
  if (Buffer.byteLength(base64, 'base64') > MAX_IMPORT_BYTE_COUNT) {
    throw createFileRefusal('file_too_large', (messages) => messages.tooLarge);
  }
  const bytes = Buffer.from(base64, 'base64');
  const isWorkbook = /\.xlsx$/i.test(fileName);
  const sheetRows = isWorkbook ? await readWorkbook(bytes, kind) : readCsv(bytes, kind);
  const header = requireHeader(sheetRows, kind);
  const dataRows = listDataRows(sheetRows, header);

  const usedColumns = header.columns.filter(({ index }) =>
    dataRows.some(({ cells }) => cells[index]),
  );
  const toImportRow = (row: SheetRow): ImportRow => ({
    rowNumber: row.rowNumber,
    cells: selectCells(row, usedColumns),
  });
  const [misalignedRows, alignedRows] = partition(dataRows, ({ cells }) =>
    cells.slice(header.cells.length).some(Boolean),
  );
  const rows = alignedRows.map(toImportRow);
  assertDayFirstDates(rows);

  return {
    rows,
    misalignedRows: misalignedRows.map(toImportRow),
    headers: selectCells(header, header.columns),
    ignoredHeaders: header.cells.filter(
      (text, index) => text && !header.columns.some((column) => column.index === index),
    ),
  };
}
