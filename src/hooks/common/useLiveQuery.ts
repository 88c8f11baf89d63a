import { MINUTE_MS } from '@cavalletto/domain/common/time';
import { useQueries, type UseQueryOptions } from '@tanstack/react-query';
import { useCache } from '../../contexts/CacheContext';
import type { ProfileCache } from '../../services/cache/profileCache';
import type { LiveQuery } from '../../services/firebase/liveQuery';
import { combineQueryList, mapQuery, type QueryState } from './queryState';

const UNPERSISTED_GC_TIME_MS = 5 * MINUTE_MS;

function toQueryOptions<Value>(
  liveQuery: LiveQuery<Value>,
  { listeners, profileId }: ProfileCache,
): UseQueryOptions<Value> {
  const { key, persistence } = liveQuery;
  const isPersisted =
    typeof persistence === 'string' ? persistence === 'always' : persistence.ownerId === profileId;
  return {
    queryKey: key,
    queryFn: ({ signal }) => listeners.fetchValue(liveQuery, signal),
    refetchOnMount: () => !listeners.isLive(key),
    gcTime: isPersisted ? Infinity : UNPERSISTED_GC_TIME_MS,
    meta: { isPersisted },
  };
}

function toQueryStates<Value>(results: QueryState<Value>[]): QueryState<Value>[] {
  return results.map(({ data, error }) => ({ data, error }));
}

/** Returns each query's cached value at once, and follows the server while mounted. */
export function useLiveQueryStates<Value>(liveQueries: LiveQuery<Value>[]): QueryState<Value>[] {
  const cache = useCache();
  return useQueries({
    queries: liveQueries.map((liveQuery) => toQueryOptions<unknown>(liveQuery, cache)),
    combine: toQueryStates,
  }) as QueryState<Value>[];
}

/** Pass undefined while the queries depend on data that is still loading. */
export function useLiveQueries<Value>(
  liveQueries: LiveQuery<Value>[] | undefined,
): QueryState<Value[]> {
  const states = useLiveQueryStates(liveQueries ?? []);
  return liveQueries ? combineQueryList(states) : { data: undefined, error: null };
}

export function useLiveQuery<Value>(liveQuery: LiveQuery<Value> | undefined): QueryState<Value> {
  return mapQuery(useLiveQueries(liveQuery && [liveQuery]), ([value]) => value);
}
