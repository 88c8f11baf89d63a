import type { CollectionName, Collections } from '@cavalletto/domain/collections';
import type { QueryClient } from '@tanstack/react-query';
import { maxBy, uniq } from 'es-toolkit';
import { useCache } from '../../contexts/CacheContext';
import {
  createRecordQuery,
  isPermissionError,
  type Persistence,
} from '../../services/firebase/liveQuery';
import { combineQueryList, mapQuery, type QueryState } from './queryState';
import { useLiveQueryStates } from './useLiveQuery';

/** Returns the most recently synchronised copy of a document, from a list or a read by id. */
function findCachedRecord<Name extends CollectionName>(
  queryClient: QueryClient,
  name: Name,
  id: string,
): Collections[Name] | undefined {
  const copies = queryClient
    .getQueryCache()
    .findAll({ queryKey: [name] })
    .flatMap(({ state }) => {
      const records = [state.data ?? []].flat() as Collections[Name][];
      const record = records.find((candidate) => candidate.id === id);
      return record ? { record, updatedAt: state.dataUpdatedAt } : [];
    });
  return maxBy(copies, ({ updatedAt }) => updatedAt)?.record;
}

/**
 * Follows each of `ids` with its own listener, and returns by id the documents that exist and
 * that the user can read. Until the server answers, and offline, a cached list can supply them.
 */
export function useRecords<Name extends CollectionName>(
  name: Name,
  ids: string[] | undefined,
  persistence: Persistence = 'always',
): QueryState<Map<string, Collections[Name]>> {
  const { queryClient, listeners } = useCache();
  const requests = uniq(ids ?? []).map((id) => ({
    id,
    liveQuery: createRecordQuery(name, id, persistence),
  }));
  const states = useLiveQueryStates(requests.map(({ liveQuery }) => liveQuery));
  if (!ids) return { data: undefined, error: null };

  const recordStates = requests.map(
    ({ id, liveQuery }, index): QueryState<Collections[Name] | null> => {
      const { data, error = null } = states[index] ?? {};
      if (isPermissionError(error)) return { data: null, error };
      if (data === null || (data && listeners.isLive(liveQuery.key))) return { data, error };
      return { data: findCachedRecord(queryClient, name, id), error };
    },
  );
  return mapQuery(
    combineQueryList(recordStates),
    (records) =>
      new Map(records.filter((record) => record !== null).map((record) => [record.id, record])),
  );
}

/** Follows one document. The data is null when it does not exist or the user cannot read it. */
export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | undefined,
  persistence: Persistence = 'always',
): QueryState<Collections[Name] | null> {
  const records = useRecords(name, id ? [id] : undefined, persistence);
  return mapQuery(records, (recordsById) => [...recordsById.values()][0] ?? null);
}
