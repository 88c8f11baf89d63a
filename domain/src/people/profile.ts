import { buildSearchFields } from './search';
import type { Profile, PublicProfile } from './types';

export type ProfileFields = Pick<
  Profile,
  'id' | 'email' | 'fullName' | 'role' | 'year' | 'studentNumber' | 'programmeId'
>;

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

/**
 * Returns `stored` with `fields` applied. A new email can belong to another person, so it clears
 * the bound identity and its device. A new role starts without modules.
 */
export function applyProfileFields(stored: Profile, fields: ProfileFields, now: number): Profile {
  return {
    ...stored,
    ...fields,
    ...buildSearchFields(fields),
    ...(fields.email !== stored.email && { identitySubject: null, pushToken: null }),
    ...(fields.role !== stored.role && { moduleIds: [] }),
    updatedAt: now,
  };
}

export function isActiveStudent({ role, isActive }: Pick<Profile, 'role' | 'isActive'>): boolean {
  return role === 'student' && isActive;
}

export function toPublicProfile({ id, fullName, role, studentNumber }: Profile): PublicProfile {
  return { id, fullName, role, studentNumber };
}
