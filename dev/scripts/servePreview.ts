// Builds the browser preview and serves it, for the browser tests and the screenshots.
import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import express from 'express';
import { ports } from '../ports';

const OUTPUT_DIRECTORY = resolve('dev/dist');

execFileSync(
  'expo',
  ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
  {
    cwd: 'dev',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

express()
  .use(express.static(OUTPUT_DIRECTORY))
  .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
  .listen(ports.expo, '127.0.0.1');
