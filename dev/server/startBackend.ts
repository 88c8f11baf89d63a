import { ports } from '../ports';
import { emulatorEnvironment } from './emulatorEnvironment';
import { startEmulators } from './emulators';
import { assertCommandInstalled, assertPortFree } from './prerequisites';
import { startStandIns } from './standIns';

/** Starts the emulators and the stand-ins on `host`, and addresses this process to them. */
export async function startBackend(host: string): Promise<void> {
  assertCommandInstalled('java', 'install a JDK, which the Firestore emulator needs.');
  assertCommandInstalled('firebase', 'run "npm install --global firebase-tools@14".');
  for (const [serviceName, port] of Object.entries(ports))
    await assertPortFree(serviceName, port, host);

  Object.assign(process.env, emulatorEnvironment);
  await startStandIns(host);
  await startEmulators(host);
}
