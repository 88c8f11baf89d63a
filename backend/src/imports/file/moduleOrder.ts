import type { Locale } from '@cavalletto/domain/common/locale';
import { splitModuleCodes } from '@cavalletto/domain/imports/cells';
import type { ImportRow, RowResult } from '@cavalletto/domain/imports/types';
import { moduleMessages } from '@cavalletto/domain/modules/messages';
import { findPrerequisiteCycle } from '@cavalletto/domain/modules/prerequisites';
import { difference } from 'es-toolkit';
import { buildRefusedResult } from '../rowResults';

/** Longest chain that a cycle's message names. */
const MAX_NAMED_MODULE_COUNT = 12;

function getCode({ cells }: ImportRow): string {
  return cells.code?.toUpperCase() ?? '';
}

function listPrerequisiteCodes({ cells }: ImportRow): string[] {
  return splitModuleCodes(cells.prerequisites ?? '');
}

/** Kahn's algorithm. It omits the rows that are in a cycle or depend on one. */
function sortTopologically(rows: ImportRow[]): ImportRow[] {
  const dependentsByCode = new Map(rows.map((row): [string, ImportRow[]] => [getCode(row), []]));
  const blockersByRow = new Map<ImportRow, Set<string>>();
  for (const row of rows) {
    const codes = listPrerequisiteCodes(row).filter((code) => dependentsByCode.has(code));
    blockersByRow.set(row, new Set(codes));
    for (const code of codes) dependentsByCode.get(code)?.push(row);
  }

  // A Set's iterator also visits the rows added during the loop.
  const sortedRows = new Set(rows.filter((row) => blockersByRow.get(row)?.size === 0));
  for (const row of sortedRows) {
    for (const dependent of dependentsByCode.get(getCode(row)) ?? []) {
      const blockers = blockersByRow.get(dependent);
      blockers?.delete(getCode(row));
      if (blockers?.size === 0) sortedRows.add(dependent);
    }
  }
  return [...sortedRows];
}

/** Refuses the rows whose prerequisites, within the file, lead back to them. */
export function findCyclicRows(rows: ImportRow[], locale: Locale): RowResult[] {
  const blockedRows = difference(rows, sortTopologically(rows));
  const graph = new Map(
    blockedRows.map((row) => [getCode(row), { row, prerequisiteIds: listPrerequisiteCodes(row) }]),
  );
  const results: RowResult[] = [];
  for (const code of graph.keys()) {
    const cycle = findPrerequisiteCycle(code, graph) ?? [];
    const detail = moduleMessages[locale].prerequisiteCycle(cycle.slice(0, MAX_NAMED_MODULE_COUNT));
    for (const memberCode of cycle) {
      const member = graph.get(memberCode);
      if (member) results.push(buildRefusedResult(member.row, 'prerequisites', detail));
      graph.delete(memberCode);
    }
    graph.delete(code);
  }
  return results;
}

/** Puts each module after its prerequisites, so that no chunk refers to a later one. */
export function orderModuleRows(rows: ImportRow[]): ImportRow[] {
  const sortedRows = sortTopologically(rows);
  const indexesByCode = new Map(sortedRows.map((row, index) => [getCode(row), index]));
  return sortedRows.map((row) => ({
    ...row,
    dependencyIndexes: listPrerequisiteCodes(row).flatMap((code) => indexesByCode.get(code) ?? []),
  }));
}
