import { randomUUID } from 'node:crypto';
import { Query, Transaction } from 'firebase-admin/firestore';
import { afterEach } from 'vitest';
import { clearDatabase } from '../../dev/server/clearDatabase';
import { emulatorEnvironment } from '../../dev/server/emulatorEnvironment';
import { assertNoMissingIndexes, watchAdminQueries } from './indexes/indexGuard';

// Each test file has its own emulator project, so files run in parallel and fire no trigger.
const projectId = `demo-${randomUUID().slice(0, 8)}`;
Object.assign(process.env, emulatorEnvironment, { GCLOUD_PROJECT: projectId });

watchAdminQueries({ Query, Transaction });
afterEach(assertNoMissingIndexes);
afterEach(() => clearDatabase(projectId));
