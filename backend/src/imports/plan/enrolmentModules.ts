import type { ImportRow } from '@cavalletto/domain/imports/types';
import type { Module } from '@cavalletto/domain/modules/types';
import { compact, uniq } from 'es-toolkit';
import { findRecords } from '../../common/records';
import { readModulesByCode } from './readModulesByCode';

export function findRowModule(
  { cells }: ImportRow,
  modulesByCode: Map<string, Module>,
): Module | undefined {
  return modulesByCode.get(cells.code?.toUpperCase() ?? '');
}

/** Queries each code once for the whole file, so that its chunks can read modules by id. */
export async function addModuleIds(rows: ImportRow[]): Promise<ImportRow[]> {
  const modulesByCode = await readModulesByCode(rows.map(({ cells }) => cells.code));
  return rows.map((row) => {
    const module = findRowModule(row, modulesByCode);
    return module ? { ...row, moduleId: module.id } : row;
  });
}

/** Reads the modules of `rows`, keyed by their current code: a stale `moduleId` matches no row. */
export async function readEnrolmentModules(rows: ImportRow[]): Promise<Map<string, Module>> {
  const unresolvedRows = rows.filter(({ moduleId }) => !moduleId);
  const modulesByCode = await readModulesByCode(unresolvedRows.map(({ cells }) => cells.code));
  const moduleIds = uniq(compact(rows.map(({ moduleId }) => moduleId)));
  for (const module of compact(await findRecords('modules', moduleIds))) {
    modulesByCode.set(module.code, module);
  }
  return modulesByCode;
}
