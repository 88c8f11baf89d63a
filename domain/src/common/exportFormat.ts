import { kebabCase } from 'es-toolkit';
import Papa from 'papaparse';
import { normalizeText } from './search';

const BYTE_ORDER_MARK = '\uFEFF';
const MAX_FILE_STEM_LENGTH = 80;

/**
 * Returns CSV for an Italian spreadsheet, which expects semicolons and needs a byte order mark to
 * read UTF-8. A text cell that would start a formula gets an apostrophe in front.
 */
export function formatCsv(rows: (string | number | null)[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter: ';', escapeFormulae: /^\s*[=+\-@]/ });
}

/** Returns "appello-pittura-2.pdf" for the title "Appello Pittura 2". */
export function formatFileName(title: string, extension: 'csv' | 'pdf'): string {
  return `${kebabCase(normalizeText(title)).slice(0, MAX_FILE_STEM_LENGTH)}.${extension}`;
}
