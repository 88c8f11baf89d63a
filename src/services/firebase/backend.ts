import { FUNCTIONS_REGION } from '@cavalletto/domain/common/contract';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import type { KeyValueStorage } from '../device/storage';
import { ServerClock } from './ServerClock';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  clock: ServerClock;
}

export interface BackendSettings {
  options: FirebaseOptions;
  persistence: Persistence;
  storage: KeyValueStorage;
  /** Name of the Firebase app. Each backend in one process needs its own. */
  appName?: string;
}

export function createBackend({
  options,
  persistence,
  storage,
  appName,
}: BackendSettings): Backend {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    clock: new ServerClock(storage),
  };
}
