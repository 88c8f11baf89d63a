import type { Profile } from '@cavalletto/domain/people/types';
import { createRequiredContext } from './createRequiredContext';

/** The signed-in user's live profile. */
export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');
