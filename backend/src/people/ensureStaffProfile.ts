import { randomUUID } from 'node:crypto';
import { buildProfile } from '@cavalletto/domain/people/profile';
import { profileFieldsSchema } from '@cavalletto/domain/people/profileSchema';
import { getDatabase } from '../common/database';
import { parseInput } from '../common/runCallable';
import { migrateDatabase } from '../migrateDatabase';
import { assertProfileUnique, findProfilesByField, writeProfile } from './profileRecords';

/**
 * Creates a staff profile without a caller, for `npm run create-staff`. Returns false when `email`
 * already is that of an active staff profile, and refuses when it belongs to any other profile.
 */
export async function ensureStaffProfile(email: string, fullName: string): Promise<boolean> {
  const fields = parseInput(
    profileFieldsSchema,
    { email, fullName, role: 'staff', year: null, studentNumber: null, programmeId: null },
    'en',
  );
  const profile = buildProfile({ ...fields, id: randomUUID() }, Date.now());
  await migrateDatabase();
  return getDatabase().runTransaction(async (transaction) => {
    const [owner] = await findProfilesByField('email', [profile.email], transaction);
    if (owner?.role === 'staff' && owner.isActive) return false;
    await assertProfileUnique(transaction, profile);
    writeProfile(transaction, profile, null);
    return true;
  });
}
