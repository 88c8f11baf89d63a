import type { Locale } from '../common/locale';
import type { NoticeCategory } from '../notices/types';

export const ROLES = ['student', 'teacher', 'staff'] as const;

export type Role = (typeof ROLES)[number];

export interface Profile {
  id: string;
  /** Firebase uid, equal to `id`. Null until the first sign-in. */
  authUserId: string | null;
  /** `sub` claim of the academy identity, bound at the first sign-in. */
  identitySubject: string | null;
  email: string;
  fullName: string;
  role: Role;
  year: number | null;
  studentNumber: string | null;
  programmeId: string | null;
  /** Modules that a student has in progress, or that a teacher teaches. */
  moduleIds: string[];
  isActive: boolean;
  pushToken: string | null;
  locale: Locale;
  mutedCategories: NoticeCategory[];
  /** `fullName` without case and accents; the sort key of People. */
  sortName: string;
  /** Prefixes that a People search matches with `array-contains`. */
  searchTokens: string[];
  createdAt: number;
  updatedAt: number;
}

export type PublicProfile = Pick<Profile, 'id' | 'fullName' | 'role' | 'studentNumber'>;

/** Reserves one email or student number, which `id` encodes, for a profile. */
export interface ProfileKey {
  id: string;
  profileId: string;
}
