import { getCollection, getDatabase, getReference } from '../common/database';
import { findRecord, queryRecords } from '../common/records';

/** Removes `token` from the profile that holds it. A token registered meanwhile is kept. */
export async function clearPushToken(token: string): Promise<void> {
  const owners = await queryRecords(getCollection('profiles').where('pushToken', '==', token));
  for (const { id } of owners) {
    await getDatabase().runTransaction(async (transaction) => {
      const owner = await findRecord('profiles', id, transaction);
      if (owner?.pushToken !== token) return;
      transaction.update(getReference('profiles', id), { pushToken: null });
    });
  }
}
