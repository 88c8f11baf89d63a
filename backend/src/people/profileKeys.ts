import type { Profile, ProfileKey } from '@cavalletto/domain/people/types';
import { differenceBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { getReference } from '../common/database';

const UNIQUE_FIELDS = ['email', 'studentNumber'] as const;

export type UniqueField = (typeof UNIQUE_FIELDS)[number];

/** `value` is encoded because a document id cannot contain "/", and a student number can. */
export function getProfileKeyId(field: UniqueField, value: string): string {
  return `${field}_${Buffer.from(value).toString('base64url')}`;
}

export function listProfileKeys(profile: Profile): ProfileKey[] {
  return UNIQUE_FIELDS.flatMap((field) => {
    const value = profile[field];
    return value ? { id: getProfileKeyId(field, value), profileId: profile.id } : [];
  });
}

/** Reserves the unique values that `profile` gains over `stored`, and releases those that it loses. */
export function writeProfileKeys(
  transaction: Transaction,
  profile: Profile,
  stored: Profile | null,
): void {
  const keys = listProfileKeys(profile);
  const storedKeys = stored ? listProfileKeys(stored) : [];
  for (const key of differenceBy(keys, storedKeys, ({ id }) => id)) {
    transaction.set(getReference('profileKeys', key.id), key);
  }
  for (const key of differenceBy(storedKeys, keys, ({ id }) => id)) {
    transaction.delete(getReference('profileKeys', key.id));
  }
}
