import { MAX_IMPORT_ROW_COUNT } from '@cavalletto/domain/common/limits';

/** The header row is among this many first rows that have content. */
export const HEADER_SEARCH_ROW_COUNT = 20;

/** A sheet with more rows than this is past the row limit wherever its header is. */
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

/** What offices and database exports write for "no value". */
const NO_VALUE_PATTERN = /^([-–—/]+|NULL|#?[Nn][/.][AaDd]\.?)$/;

/** Zero-width spaces and direction marks, but not the joiners that some scripts need. */
const INVISIBLE_CHARACTER_PATTERN = /(?!\p{Join_Control})\p{Cf}/gu;

/** Quotes that a CSV parser keeps: after a space, or in ="024117", which protects leading zeros. */
const QUOTED_TEXT_PATTERN = /^=?"([^"]*)"$/;

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

/** Removes stray and invisible spaces, and composes accents that macOS writes as two characters. */
export function normalizeCell(cellText: string): string {
  const text = cellText
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(QUOTED_TEXT_PATTERN, '$1');
  return NO_VALUE_PATTERN.test(text) ? '' : text;
}

export function hasContent({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== '');
}
