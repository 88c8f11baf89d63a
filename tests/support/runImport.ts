import assert from 'node:assert/strict';
import type { ImportKind } from '@cavalletto/domain/imports/columns';
import {
  type CallFunction,
  createCommitRun,
  createPreviewRun,
  type ImportRun,
  mergeResults,
} from '@cavalletto/domain/imports/importRun';
import type { ImportDefaults, RowResult } from '@cavalletto/domain/imports/types';

export interface ImportOptions {
  fileName?: string;
  defaults?: ImportDefaults;
  isPreviewOnly?: boolean;
}

async function completeRun(run: ImportRun): Promise<RowResult[]> {
  while (!run.isComplete) assert.equal(await run.sendNextChunks(), null);
  return run.results;
}

/** Parses, previews and commits `content` as the app does. Rejects when the file is refused. */
export async function runImport(
  callFunction: CallFunction,
  kind: ImportKind,
  content: string | Uint8Array,
  { fileName = 'import.csv', defaults = {}, isPreviewOnly = false }: ImportOptions = {},
): Promise<RowResult[]> {
  const base64 = Buffer.from(content).toString('base64');
  const parsed = await callFunction('parseImportFile', { kind, fileName, base64 });
  if (!parsed.ok) throw new Error(parsed.message);
  const { file } = parsed;

  const previewResults = await completeRun(createPreviewRun(callFunction, file, defaults));
  if (isPreviewOnly) return mergeResults(file, previewResults);
  const commitRun = createCommitRun(callFunction, file, defaults, previewResults);
  return mergeResults(file, previewResults, await completeRun(commitRun));
}
