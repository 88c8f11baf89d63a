import type { ImportField, ImportKind } from './columns';
import type { ImportFile } from './types';

/** A row uses the default of its kind when all of these cells are blank. */
const DEFAULTED_FIELDS: Record<ImportKind, ImportField[]> = {
  people: ['role'],
  modules: ['teacher'],
  enrolments: ['academicYear', 'examDate'],
};

export function countRowsNeedingDefault({ kind, rows }: ImportFile): number {
  return rows.filter(({ cells }) => DEFAULTED_FIELDS[kind].every((field) => !cells[field])).length;
}
