import type { Collections } from '@cavalletto/domain/collections';
import type { CatalogueCollection } from '@cavalletto/domain/modules/types';
import type { Profile } from '@cavalletto/domain/people/types';
import { where } from 'firebase/firestore';
import { createListQuery, type LiveQuery } from '../firebase/liveQuery';

/** Every module, room or programme, archived ones included. Only the office's screens read these. */
export function queryCatalogue<Name extends CatalogueCollection>(
  name: Name,
): LiveQuery<Collections[Name][]> {
  return createListQuery(name, { key: ['all'], persistence: 'never', constraints: [] });
}

export function queryTeachers(): LiveQuery<Profile[]> {
  return createListQuery('profiles', {
    key: ['teachers'],
    persistence: 'never',
    constraints: [where('role', '==', 'teacher')],
  });
}
