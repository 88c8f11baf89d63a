import { normalizeText } from '@cavalletto/domain/common/search';
import {
  FIELD_HEADERS,
  FIELDS_BY_KIND,
  type ImportField,
  type ImportKind,
} from '@cavalletto/domain/imports/columns';
import { groupBy, maxBy } from 'es-toolkit';
import { createFileRefusal } from './fileRefusal';
import { HEADER_ALIASES, SECONDARY_HEADER_ALIASES } from './headerAliases';
import { HEADER_SEARCH_ROW_COUNT, type SheetRow } from './sheet';

/** The columns that identify a record. A file needs one field of each group. */
const KEY_FIELD_GROUPS: Record<ImportKind, ImportField[][]> = {
  people: [['email']],
  modules: [['code']],
  enrolments: [['email', 'studentNumber'], ['code']],
};

interface Column {
  field: ImportField;
  index: number;
}

export interface Header extends SheetRow {
  columns: Column[];
}

/** Returns "email" for " E-mail (required) ". */
function normalizeHeader(text: string): string {
  return normalizeText(text).replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

/** Returns the sets of headers that name `field`, the most specific first. */
function listAliasSets(field: ImportField, kind: ImportKind): string[][] {
  const aliases = [...Object.values(FIELD_HEADERS[field]), ...(HEADER_ALIASES[field] ?? [])];
  const secondaryAliases = SECONDARY_HEADER_ALIASES[kind][field] ?? [];
  return [aliases, ...secondaryAliases.map((alias) => [alias])];
}

function findFieldColumns(headers: string[], field: ImportField, kind: ImportKind): Column[] {
  for (const aliasSet of listAliasSets(field, kind)) {
    const aliases = aliasSet.map(normalizeHeader);
    const columns = headers.flatMap((text, index) =>
      aliases.includes(text) ? { field, index } : [],
    );
    if (columns.length > 0) return columns;
  }
  return [];
}

/** Returns the row that names the most columns, which skips any title rows above it. */
export function findHeader(rows: SheetRow[], kind: ImportKind): Header | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => {
    const headers = row.cells.map(normalizeHeader);
    const columns = FIELDS_BY_KIND[kind].flatMap((field) => findFieldColumns(headers, field, kind));
    return { ...row, columns };
  });
  return maxBy(candidates, ({ columns }) => columns.length);
}

/** Returns a group of key fields of which `header` has none. */
export function findMissingFields(header: Header, kind: ImportKind): ImportField[] | undefined {
  return KEY_FIELD_GROUPS[kind].find(
    (fields) => !header.columns.some(({ field }) => fields.includes(field)),
  );
}

/** Like `findHeader`, but refuses a file without its key columns or with two columns for a field. */
export function requireHeader(rows: SheetRow[], kind: ImportKind): Header {
  const header = findHeader(rows, kind);
  if (!header) throw createFileRefusal('invalid_file', (messages) => messages.noRows);

  const missingFields = findMissingFields(header, kind);
  if (missingFields) {
    throw createFileRefusal('invalid_file', (messages, locale) =>
      messages.missingColumn(missingFields.map((field) => FIELD_HEADERS[field][locale])),
    );
  }

  const columnGroups = Object.values(groupBy(header.columns, ({ field }) => field));
  const duplicateColumns = columnGroups.find((columns) => columns.length > 1);
  if (duplicateColumns) {
    const headers = duplicateColumns.flatMap(({ index }) => header.cells[index] ?? []);
    throw createFileRefusal('ambiguous_file', (messages) => messages.ambiguousColumns(headers));
  }
  return header;
}
