import { matchesPeopleFilter, type PeopleFilter } from '@cavalletto/domain/people/filter';
import type { Profile } from '@cavalletto/domain/people/types';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { PEOPLE_PAGE_SIZE, queryPeople } from '../../services/people/peopleQueries';
import type { QueryState } from '../common/queryState';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useLiveQuery } from '../common/useLiveQuery';

const SEARCH_DELAY_MS = 250;
/** With fewer matches the list may be too short to scroll, so more are loaded at once. */
const MIN_MATCH_COUNT = 10;

export interface PeopleQuery extends QueryState<Profile[]> {
  /** True while `data` is left from the previous query, because the current one has not answered. */
  isPartial: boolean;
  loadMore: () => void;
}

/** Follows the profiles that match `filter`. Each `loadMore` doubles the limit, so reads stay linear. */
export function usePeople(filter: PeopleFilter): PeopleQuery {
  const searchText = useDebouncedValue(filter.searchText, SEARCH_DELAY_MS);
  const isTyping = filter.searchText !== '' && searchText !== filter.searchText;
  const [page, setPage] = useState({ filter, maxCount: PEOPLE_PAGE_SIZE });
  const maxCount = isEqual(page.filter, filter) ? page.maxCount : PEOPLE_PAGE_SIZE;
  const { data, error } = useLiveQuery(isTyping ? undefined : queryPeople(filter, maxCount));
  const [candidates, setCandidates] = useState<Profile[]>([]);
  if (data && data !== candidates) setCandidates(data);

  function loadMore(): void {
    if (data?.length === maxCount) setPage({ filter, maxCount: maxCount * 2 });
  }

  const matches = (data ?? candidates).filter((profile) => matchesPeopleFilter(profile, filter));
  if (matches.length < MIN_MATCH_COUNT) loadMore();
  const isPartial = !data && matches.length > 0;
  return { data: data || isPartial ? matches : undefined, error, isPartial, loadMore };
}
