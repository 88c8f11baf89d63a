import type { ImportKind } from '@cavalletto/domain/imports/columns';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { createFileRefusal } from './fileRefusal';
import { findHeader } from './header';
import {
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  MAX_SHEET_ROW_COUNT,
  normalizeCell,
  type SheetRow,
} from './sheet';

const DELIMITERS = [';', ',', '\t', '|'] as const;

interface CsvRow extends SheetRow {
  hasQuoteError: boolean;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileRefusal('invalid_file', (messages) => messages.notUtf8);
  }
}

/** Returns the first `rowLimit` rows that have content. */
function parseRows(text: string, delimiter: string, rowLimit: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before it reports the first.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const row = { rowNumber, cells: data.map(normalizeCell), hasQuoteError: errors.length > 0 };
      if (hasContent(row)) rows.push(row);
      if (rows.length === rowLimit) parser.abort();
    },
  });
  return rows;
}

/** Papa's own guess needs rows of equal width, which a title row breaks, so the header decides. */
function chooseDelimiter(text: string, kind: ImportKind): string {
  return maxBy(DELIMITERS, (delimiter) => {
    const firstRows = parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    return findHeader(firstRows, kind)?.columns.length ?? 0;
  });
}

/** Stops reading at the first row past MAX_SHEET_ROW_COUNT. */
export function readCsv(bytes: Uint8Array, kind: ImportKind): SheetRow[] {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  const rows = parseRows(text, chooseDelimiter(text, kind), MAX_SHEET_ROW_COUNT + 1);
  // An unclosed quote swallows the rows after it, so refusing that row alone would lose them.
  const malformedRow = rows.find((row) => row.hasQuoteError);
  if (malformedRow) {
    throw createFileRefusal('invalid_file', (messages) =>
      messages.unclosedQuote(malformedRow.rowNumber),
    );
  }
  return rows;
}
