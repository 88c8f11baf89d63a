import { kebabCase } from 'es-toolkit';
import Papa from 'papaparse';
import { normalizeText } from './search';

const BYTE_ORDER_MARK = '\uFEFF';
const MAX_FILE_STEM_LENGTH = 80;

/** Digits that a spreadsheet would alter: it drops leading zeros, and shortens 12 or more digits. */
const NUMERIC_IDENTIFIER_PATTERN = /^(0\d+|\d{12,})$/;
const FORMULA_PATTERN = /^\s*[=+\-@]/;

type Cell = string | number | null;

function escapeCell(cell: Cell): Cell {
  if (typeof cell !== 'string') return cell;
  if (NUMERIC_IDENTIFIER_PATTERN.test(cell)) return `="${cell}"`;
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
}

/**
 * Returns CSV for an Italian spreadsheet, which expects semicolons and needs a byte order mark to
 * read UTF-8. Text is escaped so that it is read neither as a formula nor as a number.
 */
export function formatCsv(rows: Cell[][]): string {
  const escapedRows = rows.map((row) => row.map(escapeCell));
  return BYTE_ORDER_MARK + Papa.unparse(escapedRows, { delimiter: ';' });
}

/** Returns "appello-pittura-2.pdf" for the title "Appello Pittura 2". */
export function formatFileName(title: string, extension: 'csv' | 'pdf'): string {
  return `${kebabCase(normalizeText(title)).slice(0, MAX_FILE_STEM_LENGTH)}.${extension}`;
}
