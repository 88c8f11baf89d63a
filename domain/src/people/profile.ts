import { range, uniq } from 'es-toolkit';
import { normalizeText } from '../common/search';
import type { Profile, PublicProfile } from './types';

export const MAX_SEARCH_TOKEN_LENGTH = 20;

export type ProfileFields = Pick<
  Profile,
  'id' | 'email' | 'fullName' | 'role' | 'year' | 'studentNumber' | 'programmeId'
>;

function listPrefixes(word: string): string[] {
  const prefixCount = Math.min(word.length, MAX_SEARCH_TOKEN_LENGTH);
  return range(prefixCount).map((index) => word.slice(0, index + 1));
}

export function buildSearchFields(
  fields: Pick<Profile, 'email' | 'fullName' | 'studentNumber'>,
): Pick<Profile, 'sortName' | 'searchTokens'> {
  const sortName = normalizeText(fields.fullName);
  const words = [
    ...sortName.split(/\s+/),
    ...sortName.split(/[\s'-]+/),
    fields.email,
    normalizeText(fields.studentNumber ?? ''),
  ];
  return { sortName, searchTokens: uniq(words.flatMap(listPrefixes)) };
}

/** Returns the profile of an account that has never signed in. */
export function buildProfile(fields: ProfileFields, now: number): Profile {
  return {
    ...fields,
    ...buildSearchFields(fields),
    authUserId: null,
    identitySubject: null,
    moduleIds: [],
    isActive: true,
    pushToken: null,
    locale: 'it',
    mutedCategories: [],
    createdAt: now,
    updatedAt: now,
  };
}

export function toPublicProfile({ id, fullName, role, studentNumber }: Profile): PublicProfile {
  return { id, fullName, role, studentNumber };
}
