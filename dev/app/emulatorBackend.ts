import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  type Backend,
  type BackendSettings,
  createBackend,
} from '../../src/services/firebase/backend';
import { DEMO_PROJECT_ID, ports } from '../ports';

export function createEmulatorBackend(
  host: string,
  settings: Omit<BackendSettings, 'options'>,
): Backend {
  const backend = createBackend({
    ...settings,
    options: { projectId: DEMO_PROJECT_ID, apiKey: 'demo-api-key' },
  });
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
