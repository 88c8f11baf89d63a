import { peopleMessages } from '@cavalletto/domain/people/messages';
import { type ProfileFields, toPublicProfile } from '@cavalletto/domain/people/profile';
import type { Profile } from '@cavalletto/domain/people/types';
import { compact, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { getReference } from '../common/database';
import { findRecords } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import { getProfileKeyId, type UniqueField, writeProfileKeys } from './profileKeys';

/**
 * Reads through `profileKeys`, so `migrateDatabase` must have completed.
 * With `transaction`, no other writer can take one of `values` until it ends.
 */
export async function findProfilesByField(
  field: UniqueField,
  values: string[],
  transaction?: Transaction,
): Promise<Profile[]> {
  const keyIds = uniq(values).map((value) => getProfileKeyId(field, value));
  const keys = compact(await findRecords('profileKeys', keyIds, transaction));
  const profileIds = keys.map(({ profileId }) => profileId);
  return compact(await findRecords('profiles', profileIds, transaction));
}

async function findConflictingProfile(
  transaction: Transaction,
  field: UniqueField,
  profile: ProfileFields,
): Promise<Profile | undefined> {
  const owners = await findProfilesByField(field, compact([profile[field]]), transaction);
  return owners.find(({ id }) => id !== profile.id);
}

/** Refuses when another stored profile has the email or the student number of `profile`. */
export async function assertProfileUnique(
  transaction: Transaction,
  profile: ProfileFields,
): Promise<void> {
  const emailOwner = await findConflictingProfile(transaction, 'email', profile);
  if (emailOwner) {
    throw new RefusalError(
      'email_taken',
      (locale) => peopleMessages[locale].emailTaken(emailOwner.fullName),
      'email',
    );
  }
  const numberOwner = await findConflictingProfile(transaction, 'studentNumber', profile);
  if (numberOwner) {
    throw new RefusalError(
      'student_number_taken',
      (locale) => peopleMessages[locale].studentNumberTaken(numberOwner.fullName),
      'studentNumber',
    );
  }
}

/** Writes `profile`, its public entry and its keys. `stored` must have been read in `transaction`. */
export function writeProfile(
  transaction: Transaction,
  profile: Profile,
  stored: Profile | null,
): void {
  transaction.set(getReference('profiles', profile.id), profile);
  transaction.set(getReference('publicProfiles', profile.id), toPublicProfile(profile));
  writeProfileKeys(transaction, profile, stored);
}
