import type { Profile } from '@cavalletto/domain/people/types';
import { doc, updateDoc } from 'firebase/firestore';
import type { Backend } from '../firebase/backend';

export type ProfilePreferences = Pick<Profile, 'locale' | 'mutedCategories'>;

export function updatePreferences(
  backend: Backend,
  profileId: string,
  preferences: Partial<ProfilePreferences>,
): Promise<void> {
  return updateDoc(doc(backend.firestore, 'profiles', profileId), preferences);
}
