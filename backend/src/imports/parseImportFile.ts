import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import type { ImportKind } from '@cavalletto/domain/imports/columns';
import { rowMessages } from '@cavalletto/domain/imports/rowMessages';
import type { ImportRow, RowResult } from '@cavalletto/domain/imports/types';
import { differenceBy, groupBy } from 'es-toolkit';
import type { CallContext } from '../common/runCallable';
import { findCyclicRows, orderModuleRows } from './file/moduleOrder';
import { readTable } from './file/readTable';
import { findConflictingRows, findRepeatedRows } from './file/repeatedRows';
import { addModuleIds } from './plan/enrolmentModules';
import { buildRefusedResult } from './rowResults';

function omitRows(rows: ImportRow[], results: RowResult[]): ImportRow[] {
  return differenceBy(rows, results, ({ rowNumber }) => rowNumber);
}

async function prepareRows(rows: ImportRow[], kind: ImportKind): Promise<ImportRow[]> {
  if (kind === 'people') return rows;
  if (kind === 'modules') return orderModuleRows(rows);
  // With a student's enrolments together, each chunk reads and writes few profiles.
  const rowsByPerson = groupBy(rows, ({ cells }) => `${cells.email}/${cells.studentNumber}`);
  return addModuleIds(Object.values(rowsByPerson).flat());
}

/**
 * Reads the file once and applies the checks that need all of its rows. It writes no record: the
 * app sends the returned rows back in chunks, to `previewImportRows` and `commitImportRows`.
 */
export async function parseImportFile(
  { caller: { locale } }: CallContext,
  input: CallableInput<'parseImportFile'>,
): Promise<CallableOutput<'parseImportFile'>> {
  const { kind, fileName } = input;
  const { rows, misalignedRows, headers, ignoredHeaders } = await readTable(input);

  const excludedResults = [
    ...misalignedRows.map((row) => buildRefusedResult(row, null, rowMessages[locale].extraCells)),
    ...findRepeatedRows(rows, locale),
  ];
  excludedResults.push(...findConflictingRows(omitRows(rows, excludedResults), kind, locale));
  if (kind === 'modules') {
    excludedResults.push(...findCyclicRows(omitRows(rows, excludedResults), locale));
  }

  const preparedRows = await prepareRows(omitRows(rows, excludedResults), kind);
  return { file: { kind, fileName, headers, ignoredHeaders, rows: preparedRows, excludedResults } };
}
