import { MAX_IMPORT_ROW_COUNT } from '@cavalletto/domain/common/limits';

/** The header row is among this many first rows that have content. */
export const HEADER_SEARCH_ROW_COUNT = 20;

/** A sheet with more rows than this is past the row limit wherever its header is. */
export const MAX_SHEET_ROW_COUNT = MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

/** What offices and database exports write for "no value". */
const NO_VALUE_PATTERN = /^([-–—/]+|NULL|#?[Nn][/.][AaDd]\.?)$/;

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

/** Removes stray and invisible spaces, and composes accents that macOS writes as two characters. */
export function normalizeCell(cellText: string): string {
  const text = cellText
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  return NO_VALUE_PATTERN.test(text) ? '' : text;
}

export function hasContent({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== '');
}
