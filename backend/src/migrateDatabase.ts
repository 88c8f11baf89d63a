import type { DataFormat } from '@cavalletto/domain/common/dataFormat';
import { chunk } from 'es-toolkit';
import { getCollection, getDatabase, getReference } from './common/database';
import { findRecord, requireRecords } from './common/records';
import { writeProfileKeys } from './people/profileKeys';

const PROFILES_PER_TRANSACTION = 250;

export const CURRENT_DATA_FORMAT: DataFormat = { id: 'dataFormat', version: 2 };

/** Version 1 has no `profileKeys`. Each profile is locked, so a concurrent edit leaves no stale key. */
async function addProfileKeys(): Promise<void> {
  const { docs } = await getCollection('profiles').select().get();
  const profileIds = docs.map(({ id }) => id);
  for (const idChunk of chunk(profileIds, PROFILES_PER_TRANSACTION)) {
    await getDatabase().runTransaction(async (transaction) => {
      const profiles = await requireRecords('profiles', idChunk, transaction);
      for (const profile of profiles) writeProfileKeys(transaction, profile, null);
    });
  }
}

/** Brings the database to `CURRENT_DATA_FORMAT`. The next call repeats an interrupted migration. */
export async function migrateDatabase(): Promise<void> {
  const storedFormat = await findRecord('metadata', CURRENT_DATA_FORMAT.id);
  if ((storedFormat?.version ?? 1) >= CURRENT_DATA_FORMAT.version) return;
  await addProfileKeys();
  await getReference('metadata', CURRENT_DATA_FORMAT.id).set(CURRENT_DATA_FORMAT);
}
