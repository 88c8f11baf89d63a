import { peopleMessages } from '@cavalletto/domain/people/messages';
import type { Profile } from '@cavalletto/domain/people/types';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../common/database';
import { queryRecords } from '../common/records';
import { RefusalError } from '../common/RefusalError';

/** Refuses when no active staff profile would remain without `leavingProfile`. */
export async function assertStaffRemains(
  transaction: Transaction,
  leavingProfile: Profile,
): Promise<void> {
  if (leavingProfile.role !== 'staff' || !leavingProfile.isActive) return;
  const activeStaff = await queryRecords(
    getCollection('profiles').where('role', '==', 'staff').where('isActive', '==', true).limit(2),
    transaction,
  );
  if (activeStaff.every(({ id }) => id === leavingProfile.id)) {
    throw new RefusalError('last_staff', (locale) => peopleMessages[locale].lastStaff);
  }
}
