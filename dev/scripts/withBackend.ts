// Usage: withBackend.ts [command...]
// Runs `command` beside an empty backend. Without a command, keeps the backend up until Ctrl-C.
import { runScript, startProcess, waitForExit } from '../server/lifecycle';
import { startBackend } from '../server/startBackend';

runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  await startBackend('127.0.0.1');
  if (command) return waitForExit(startProcess(command, args, { stdio: 'inherit' }));

  console.log('The backend is ready. Press Ctrl-C to stop it.');
  return new Promise<never>(() => undefined);
});
