import type { NoticeAudience } from '@cavalletto/domain/notices/types';
import type { Profile } from '@cavalletto/domain/people/types';
import type { Query } from 'firebase-admin/firestore';
import { getCollection, type Stored } from '../common/database';

/** Returns the query of the active profiles in an audience. It may include the notice's author. */
export function queryAudience({
  audience,
  audienceValue,
}: NoticeAudience): Query<Profile, Stored<Profile>> {
  const activeProfiles = getCollection('profiles').where('isActive', '==', true);
  switch (audience) {
    case 'all':
      return activeProfiles;
    case 'year':
      return activeProfiles
        .where('role', '==', 'student')
        .where('year', '==', Number(audienceValue));
    case 'module':
      return activeProfiles.where('moduleIds', 'array-contains', audienceValue);
    case 'profile':
      return activeProfiles.where('id', '==', audienceValue);
  }
}
