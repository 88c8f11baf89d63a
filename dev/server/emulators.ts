import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { context } from 'esbuild';
import firebaseConfig from '../../firebase.dev.json';
import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions';
import { DEMO_PROJECT_ID, PORT_OFFSET, ports } from '../ports';
import { addCleanup, startProcess } from './lifecycle';

export const EMULATOR_LOG_PATH = `emulators-${PORT_OFFSET}.log`;

/** The benchmarks set this to an entry that adds their baseline function. */
const FUNCTIONS_ENTRY_POINT = String(process.env.FUNCTIONS_ENTRY_POINT ?? 'dev/functions/index.ts');

const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

/** Writes `firebase.dev.json` with the addresses added; the CLI has no flags for them. */
function writeLocalConfig(host: string): string {
  const configPath = `firebase.local-${PORT_OFFSET}.json`;
  const emulators = {
    ...firebaseConfig.emulators,
    ...Object.fromEntries(EMULATOR_NAMES.map((name) => [name, { host, port: ports[name] }])),
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
  };
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  addCleanup(() => rmSync(configPath, { force: true }));
  return configPath;
}

async function watchFunctions(): Promise<void> {
  const build = await context(
    getFunctionsBuildOptions(FUNCTIONS_ENTRY_POINT, 'dev/functions/lib/index.js'),
  );
  addCleanup(() => build.dispose());
  await build.rebuild();
  await build.watch();
}

/** Starts the Auth, Firestore and Functions emulators, and resolves when they accept requests. */
export async function startEmulators(host: string): Promise<void> {
  await watchFunctions();
  // The CLI finds its hub through one file in TMPDIR for each project, which backends must not share.
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'cavalletto-'));
  addCleanup(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

  const args = ['--only', 'auth,firestore,functions', '--project', DEMO_PROJECT_ID];
  const cli = startProcess(
    'firebase',
    ['emulators:start', ...args, '--config', writeLocalConfig(host)],
    {
      // In its own process group the CLI gets one SIGINT; on a second one it abandons the JVM.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        TMPDIR: temporaryDirectory,
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_EMULATOR_PARALLEL: '8',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      },
    },
  );

  writeFileSync(EMULATOR_LOG_PATH, '');
  await new Promise<void>((resolve, reject) => {
    const startError = new Error(`The Firebase emulators did not start: see ${EMULATOR_LOG_PATH}.`);
    cli.on('exit', () => reject(startError));
    for (const input of [cli.stdout, cli.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (line) => {
        writeFileSync(EMULATOR_LOG_PATH, `${line}\n`, { flag: 'a' });
        if (line.includes('Failed to load function definition')) reject(startError);
        if (line.includes('All emulators ready')) resolve();
      });
    }
  });
}
