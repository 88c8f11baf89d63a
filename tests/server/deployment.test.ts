import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { callableContracts } from '@cavalletto/domain/callables';
import { buildSync } from 'esbuild';
import { afterAll, beforeAll, expect, it } from 'vitest';
import backendManifest from '../../backend/package.json';
import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions';

const PRINT_ENDPOINTS = `JSON.stringify(
  Object.entries(require('./')).map(([name, { __endpoint }]) => ({ name, ...__endpoint })),
)`;

const uploadDirectory = mkdtempSync(join(tmpdir(), 'cavalletto-deploy-'));
let endpoints;

// A deploy uploads the manifest and the bundle, then installs the manifest's dependencies.
beforeAll(() => {
  cpSync('backend/package.json', join(uploadDirectory, 'package.json'));
  buildSync(
    getFunctionsBuildOptions('backend/src/index.ts', join(uploadDirectory, backendManifest.main)),
  );
  mkdirSync(join(uploadDirectory, 'node_modules'));
  for (const name of Object.keys(backendManifest.dependencies)) {
    symlinkSync(resolve('node_modules', name), join(uploadDirectory, 'node_modules', name));
  }
  endpoints = JSON.parse(
    execFileSync('node', ['--print', PRINT_ENDPOINTS], { cwd: uploadDirectory, encoding: 'utf8' }),
  );
});

afterAll(() => rmSync(uploadDirectory, { recursive: true }));

it('exports every callable from a directory that holds only the upload', () => {
  const callableNames = endpoints
    .filter(({ callableTrigger }) => callableTrigger)
    .map(({ name }) => name);

  expect(callableNames).toEqual([
    ...Object.keys(callableContracts),
    'signIn',
    'unregisterPushToken',
  ]);
});

it('deploys every function to europe-west8', () => {
  expect(new Set(endpoints.flatMap(({ region }) => region))).toEqual(new Set(['europe-west8']));
});

it('gives the secrets to deliverNotice alone', () => {
  const secretHolders = endpoints.filter((endpoint) => endpoint.secretEnvironmentVariables);

  expect(secretHolders).toMatchObject([
    {
      name: 'deliverNotice',
      secretEnvironmentVariables: [{ key: 'SMTP_URL' }, { key: 'PUSH_RELAY_TOKEN' }],
    },
  ]);
});
