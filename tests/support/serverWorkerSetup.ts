// Runs once in each Vitest worker, which keeps imported modules from one test file to the next.
import { randomUUID } from 'node:crypto';
import { Query, Transaction } from 'firebase-admin/firestore';
import { emulatorEnvironment } from '../../dev/server/emulatorEnvironment';
import { watchAdminQueries } from './indexes/indexGuard';

/** Each worker has its own emulator project, so workers run in parallel and fire no trigger. */
export const WORKER_PROJECT_ID = `demo-${randomUUID().slice(0, 8)}`;

Object.assign(process.env, emulatorEnvironment, { GCLOUD_PROJECT: WORKER_PROJECT_ID });
watchAdminQueries({ Query, Transaction });
