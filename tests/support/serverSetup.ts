import { randomUUID } from 'node:crypto';
import { afterEach } from 'vitest';
import { clearDatabase } from '../../dev/server/clearDatabase';
import { emulatorEnvironment } from '../../dev/server/emulatorEnvironment';

// Each test file has its own emulator project, so files run in parallel and fire no trigger.
const projectId = `demo-${randomUUID().slice(0, 8)}`;
Object.assign(process.env, emulatorEnvironment, { GCLOUD_PROJECT: projectId });

afterEach(() => clearDatabase(projectId));
