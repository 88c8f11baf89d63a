// Inspects the XML of an .xlsx archive before read-excel-file, which has no limits, loads it.
import { MAX_IMPORT_BYTE_COUNT } from '@cavalletto/domain/common/limits';
import { strFromU8, unzipSync } from 'fflate';
import { createFileRefusal } from './fileRefusal';

/** Markup makes a sheet's XML several times as large as the same table in CSV. */
const MAX_XML_BYTE_COUNT = 6 * MAX_IMPORT_BYTE_COUNT;

/** Limit of rows times columns. read-excel-file allocates every cell up to the last one in use. */
const MAX_GRID_CELL_COUNT = 4_000_000;

/** Matches `<c r="B7" ...>`, but not the self-closing tag of a cell that only has a style. */
const CELL_TAG_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;

/** Matches a number format such as 000000, which displays 24117 as 024117. */
const ZERO_PADDING_PATTERN = /formatCode="(0{2,})"/g;

export function assertWorkbookLimit(size: number, limit: number): void {
  if (size > limit) {
    throw createFileRefusal('file_too_large', (messages) => messages.workbookTooLarge);
  }
}

/** Checks each declared size before inflating. fflate never inflates past the declared size. */
function extractXmlParts(bytes: Uint8Array): string[] {
  let xmlByteCount = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      xmlByteCount += originalSize;
      assertWorkbookLimit(xmlByteCount, MAX_XML_BYTE_COUNT);
      return true;
    },
  });
  return Object.values(parts).map((part) => strFromU8(part));
}

/** Returns 1 for "A" and 27 for "AA". */
function toColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

function countGridCells(xml: string): number {
  let columnCount = 0;
  let rowCount = 0;
  for (const [, letters = '', digits] of xml.matchAll(CELL_TAG_PATTERN)) {
    columnCount = Math.max(columnCount, toColumnNumber(letters));
    rowCount = Math.max(rowCount, Number(digits));
  }
  return columnCount * rowCount;
}

/** Refuses an archive past the limits. Returns the widest zero padding among its number formats. */
export function inspectArchive(bytes: Uint8Array): { paddedDigitCount: number } {
  let gridCellCount = 0;
  let paddedDigitCount = 0;
  for (const xml of extractXmlParts(bytes)) {
    gridCellCount += countGridCells(xml);
    for (const [, zeros = ''] of xml.matchAll(ZERO_PADDING_PATTERN)) {
      paddedDigitCount = Math.max(paddedDigitCount, zeros.length);
    }
  }
  assertWorkbookLimit(gridCellCount, MAX_GRID_CELL_COUNT);
  return { paddedDigitCount };
}
