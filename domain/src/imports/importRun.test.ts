import { range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import { createCommitRun, createPreviewRun } from './importRun';
import { CHUNK_ROW_COUNTS } from './types';

function buildFile(kind, chunkCount) {
  const rowNumbers = range(1, chunkCount * CHUNK_ROW_COUNTS[kind] + 1);
  return { kind, rows: rowNumbers.map((rowNumber) => ({ rowNumber, cells: {} })) };
}

function buildResults(rows) {
  return rows.map(({ rowNumber }) => ({ rowNumber, status: 'new' }));
}

function createServer() {
  return vi.fn(async (_name, { rows }) => ({ ok: true, results: buildResults(rows) }));
}

it.each([
  ['people', 4],
  ['enrolments', 4],
  ['modules', 1],
])('previews chunks of %s %i at a time', async (kind, expectedCallCount) => {
  const callFunction = createServer();

  await createPreviewRun(callFunction, buildFile(kind, 6), {}).sendNextChunks();

  expect(callFunction).toHaveBeenCalledTimes(expectedCallCount);
});

it('commits one chunk at a time', async () => {
  const callFunction = createServer();
  const file = buildFile('enrolments', 2);

  await createCommitRun(callFunction, file, {}, buildResults(file.rows)).sendNextChunks();

  expect(callFunction).toHaveBeenCalledOnce();
});

it.each([
  ['a refusal', () => Promise.resolve({ ok: false, code: 'forbidden' })],
  ['a rejection', () => Promise.reject(new Error('Network request failed'))],
])('has one result for each row after %s of a concurrent chunk', async (_failure, failRequest) => {
  const callFunction = createServer()
    .mockImplementationOnce(createServer())
    .mockImplementationOnce(failRequest);
  const file = buildFile('people', 3);
  const run = createPreviewRun(callFunction, file, {});
  await Promise.allSettled([run.sendNextChunks()]);

  await run.sendNextChunks();

  expect(run.results).toEqual(buildResults(file.rows));
});
