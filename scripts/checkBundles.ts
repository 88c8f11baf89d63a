// Builds the iOS, Android and functions bundles, and fails if one contains a file from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const MAX_HERMES_BYTE_COUNT = 7_000_000;

function assertNoDevSources(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  const devSources = projectSources.filter((source) => /(^|\/)dev\//.test(source));
  if (devSources.length > 0) throw new Error(`${bundlePath} contains ${devSources.join(', ')}`);
  console.log(
    `${bundlePath}: ${statSync(bundlePath).size} bytes, ${projectSources.length} project files, none from dev/`,
  );
}

function findHermesBundle(platform: string): string {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} contains no .hbc file`);
  return join(directory, fileName);
}

execFileSync('npm', ['run', 'build:functions'], { stdio: 'inherit' });
assertNoDevSources('backend/lib/index.js');

execFileSync(
  'expo',
  ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
for (const bundlePath of ['ios', 'android'].map(findHermesBundle)) {
  assertNoDevSources(bundlePath);
  const { size } = statSync(bundlePath);
  if (size > MAX_HERMES_BYTE_COUNT)
    throw new Error(`${bundlePath} has ${size} bytes; the limit is ${MAX_HERMES_BYTE_COUNT}`);
}
