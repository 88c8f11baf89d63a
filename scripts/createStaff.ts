// Creates the first staff profile of a deployment, with Application Default Credentials.
import { parseArgs } from 'node:util';
import { RefusalError } from '../backend/src/common/RefusalError';
import { ensureStaffProfile } from '../backend/src/people/ensureStaffProfile';

const USAGE =
  'Usage: npm run create-staff -- --project <id> --email <address> --name "<full name>"';

async function createStaff(): Promise<void> {
  const { project, email, name } = parseArgs({
    options: { project: { type: 'string' }, email: { type: 'string' }, name: { type: 'string' } },
  }).values;
  if (!project || !email || !name) throw new Error(USAGE);
  // `initializeApp()` reads its options from this variable, and prefers them to the credentials' project.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: project });

  const isCreated = await ensureStaffProfile(email, name);
  console.log(
    isCreated
      ? `Created the staff profile ${email} in project ${project}.`
      : `${email} is already a staff profile in project ${project}.`,
  );
}

createStaff().catch((error: Error) => {
  console.error(error instanceof RefusalError ? error.toRefusal('en').message : error.message);
  process.exitCode = 1;
});
