// Runs before each server test file.
import { afterEach } from 'vitest';
import { clearDatabase } from '../../dev/server/clearDatabase';
import { assertNoMissingIndexes } from './indexes/indexGuard';
import { WORKER_PROJECT_ID } from './serverWorkerSetup';

afterEach(assertNoMissingIndexes);
afterEach(() => clearDatabase(WORKER_PROJECT_ID));
