import { chunk, sortBy, uniq } from 'es-toolkit';
import type { CallableName, CallableRequest, CallableResult } from '../callables';
import type { Refusal, Result } from '../common/contract';
import type { ImportKind } from './columns';
import {
  CHUNK_ROW_COUNTS,
  type ImportDefaults,
  type ImportFile,
  type ImportRow,
  type RowResult,
} from './types';

const CONCURRENT_PREVIEW_COUNT = 4;
/** Adjacent chunks can write the same profile, so concurrent commits would wait for its lock. */
const CONCURRENT_COMMIT_COUNT = 1;

export type CallFunction = <Name extends CallableName>(
  name: Name,
  input: CallableRequest<Name>,
) => Promise<CallableResult<Name>>;

type SendChunk = (
  rows: ImportRow[],
  earlierResults: RowResult[],
) => Promise<Result<{ results: RowResult[] }>>;

/** Sends rows to the server in chunks, and remembers how far it got. */
export class ImportRun {
  /** The result of each row sent so far, at that row's index. */
  readonly results: RowResult[] = [];

  constructor(
    private readonly kind: ImportKind,
    readonly rows: ImportRow[],
    private readonly concurrentChunkCount: number,
    private readonly sendChunk: SendChunk,
  ) {}

  get isComplete(): boolean {
    return this.results.length >= this.rows.length;
  }

  /** After a refusal or a rejection, the next call starts at the first row without a result. */
  async sendNextChunks(): Promise<Refusal | null> {
    const pendingChunks = chunk(this.rows.slice(this.results.length), CHUNK_ROW_COUNTS[this.kind]);
    const requests = pendingChunks
      .slice(0, this.concurrentChunkCount)
      .map((chunkRows) => this.sendChunk(chunkRows, this.results));
    for (const response of await Promise.all(requests)) {
      if (!response.ok) return response;
      this.results.push(...response.results);
    }
    return null;
  }
}

export function isWritten({ status }: RowResult): boolean {
  return status === 'new' || status === 'updated';
}

export function createPreviewRun(
  callFunction: CallFunction,
  file: ImportFile,
  defaults: ImportDefaults,
): ImportRun {
  // Only a module's result depends on earlier chunks, which can hold its prerequisites.
  const concurrentChunkCount = file.kind === 'modules' ? 1 : CONCURRENT_PREVIEW_COUNT;
  return new ImportRun(file.kind, file.rows, concurrentChunkCount, (rows, earlierResults) => {
    const pendingCodes = uniq(rows.flatMap((row) => row.dependencyIndexes ?? []))
      .filter((index) => earlierResults[index]?.status === 'new')
      .flatMap((index) => file.rows[index]?.cells.code ?? []);
    return callFunction('previewImportRows', { kind: file.kind, rows, defaults, pendingCodes });
  });
}

/** Sends only the rows that `previewResults` show as new or updated. */
export function createCommitRun(
  callFunction: CallFunction,
  file: ImportFile,
  defaults: ImportDefaults,
  previewResults: RowResult[],
): ImportRun {
  const rowNumbers = new Set(previewResults.filter(isWritten).map(({ rowNumber }) => rowNumber));
  return new ImportRun(
    file.kind,
    file.rows.filter(({ rowNumber }) => rowNumbers.has(rowNumber)),
    CONCURRENT_COMMIT_COUNT,
    (rows) => callFunction('commitImportRows', { kind: file.kind, rows, defaults }),
  );
}

/** Returns one result for each row of `file`, in the file's order. */
export function mergeResults(
  file: ImportFile,
  previewResults: RowResult[],
  commitResults: RowResult[] = [],
): RowResult[] {
  // A chunk sent again after a lost reply reports the rows that it has written as unchanged.
  const overridingResults = commitResults.filter(({ status }) => status !== 'unchanged');
  const results = [...file.excludedResults, ...previewResults, ...overridingResults];
  const resultsByRowNumber = new Map(results.map((result) => [result.rowNumber, result]));
  return sortBy([...resultsByRowNumber.values()], ['rowNumber']);
}
