import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once as waitForEvent } from 'node:events';
import { once } from 'es-toolkit';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

/** Registers `cleanup` to run at exit, after those registered later. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

const shutDown = once(async (exitCode: number): Promise<void> => {
  for (const cleanup of cleanups) await cleanup();
  process.exit(exitCode);
});

/** Runs `main`, then every cleanup, also after an error or a termination signal. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(130));
  main().then(shutDown, (error: Error) => {
    console.error(error.message);
    return shutDown(1);
  });
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  if (child.exitCode === null && child.signalCode === null) await waitForEvent(child, 'exit');
  return child.exitCode ?? 1;
}

/** Starts a child process that receives SIGINT, and is awaited, when the script ends. */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, options);
  addCleanup(() => {
    child.kill('SIGINT');
    return waitForExit(child);
  });
  return child;
}
