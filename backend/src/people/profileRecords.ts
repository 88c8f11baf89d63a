import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import { peopleMessages } from '@cavalletto/domain/people/messages';
import { type ProfileFields, toPublicProfile } from '@cavalletto/domain/people/profile';
import type { Profile } from '@cavalletto/domain/people/types';
import { chunk, compact, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, getReference } from '../common/database';
import { queryRecords } from '../common/records';
import { RefusalError } from '../common/RefusalError';

type UniqueField = 'email' | 'studentNumber';

/** With `transaction`, no other writer can take one of `values` until it ends. */
export async function findProfilesByField(
  field: UniqueField,
  values: string[],
  transaction?: Transaction,
): Promise<Profile[]> {
  const queries = chunk(uniq(values), MAX_QUERY_DISJUNCTION_COUNT).map((valueChunk) =>
    queryRecords(getCollection('profiles').where(field, 'in', valueChunk), transaction),
  );
  return (await Promise.all(queries)).flat();
}

async function findConflictingProfile(
  transaction: Transaction,
  field: UniqueField,
  profiles: ProfileFields[],
): Promise<Profile | undefined> {
  const values = compact(profiles.map((profile) => profile[field]));
  const owners = await findProfilesByField(field, values, transaction);
  return owners.find((owner) =>
    profiles.some((profile) => profile[field] === owner[field] && profile.id !== owner.id),
  );
}

/** Refuses when another stored profile has the email or the student number of one of `profiles`. */
export async function assertProfilesUnique(
  transaction: Transaction,
  profiles: ProfileFields[],
): Promise<void> {
  const emailOwner = await findConflictingProfile(transaction, 'email', profiles);
  if (emailOwner) {
    throw new RefusalError(
      'email_taken',
      (locale) => peopleMessages[locale].emailTaken(emailOwner.fullName),
      'email',
    );
  }
  const numberOwner = await findConflictingProfile(transaction, 'studentNumber', profiles);
  if (numberOwner) {
    throw new RefusalError(
      'student_number_taken',
      (locale) => peopleMessages[locale].studentNumberTaken(numberOwner.fullName),
      'studentNumber',
    );
  }
}

/** Writes `profile` and its public entry. An existing profile must have been read in `transaction`. */
export function writeProfile(transaction: Transaction, profile: Profile): void {
  transaction.set(getReference('profiles', profile.id), profile);
  transaction.set(getReference('publicProfiles', profile.id), toPublicProfile(profile));
}
