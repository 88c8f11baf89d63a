import type { PeopleFilter } from '@cavalletto/domain/people/filter';
import { getSearchToken } from '@cavalletto/domain/people/search';
import type { Profile } from '@cavalletto/domain/people/types';
import { isNull, omitBy } from 'es-toolkit';
import {
  collection,
  type Firestore,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';
import { createListQuery, decodeSnapshot, type LiveQuery } from '../firebase/liveQuery';
import { runWithTimeout } from '../runWithTimeout';

export const PEOPLE_PAGE_SIZE = 40;

/**
 * Each combination of filters needs its own composite index, and one with `searchTokens` has an
 * entry for each token. So a search leaves `programmeId` and `isActive` to `matchesPeopleFilter`.
 */
function createConstraints(filter: PeopleFilter, maxCount: number): QueryConstraint[] {
  const { role, year, programmeId, isActive } = filter;
  const token = getSearchToken(filter.searchText);
  // Only students have a year or a programme, so either one makes `role` redundant.
  const equalityFilters = token
    ? { year, role: year ? null : role }
    : { isActive, programmeId, year, role: year || programmeId ? null : role };
  return [
    ...(token ? [where('searchTokens', 'array-contains', token)] : []),
    ...Object.entries(omitBy(equalityFilters, isNull)).map(([field, value]) =>
      where(field, '==', value),
    ),
    orderBy('sortName'),
    limit(maxCount),
  ];
}

/** The first `maxCount` candidates for `filter`, by name. Apply `matchesPeopleFilter` to them. */
export function queryPeople(filter: PeopleFilter, maxCount: number): LiveQuery<Profile[]> {
  return createListQuery('profiles', {
    key: ['people', filter, maxCount],
    persistence: 'never',
    constraints: createConstraints(filter, maxCount),
  });
}

/** Reads the result of `queryPeople` once. */
export async function fetchPeople(
  firestore: Firestore,
  filter: PeopleFilter,
  maxCount: number,
): Promise<Profile[]> {
  const peopleQuery = query(
    collection(firestore, 'profiles'),
    ...createConstraints(filter, maxCount),
  );
  const snapshot = await runWithTimeout(() => getDocsFromServer(peopleQuery));
  return snapshot.docs.map(decodeSnapshot<Profile>);
}
