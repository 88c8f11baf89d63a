import { DEMO_PROJECT_ID, ports } from '../ports';

/** Environment variables that address the Admin SDK to the emulators and keep it on loopback. */
export const emulatorEnvironment = {
  GCLOUD_PROJECT: DEMO_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: '127.0.0.1',
};
