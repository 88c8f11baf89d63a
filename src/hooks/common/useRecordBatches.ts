import type { CollectionName, Collections } from '@cavalletto/domain/collections';
import { indexById } from '@cavalletto/domain/common/indexById';
import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import { chunk, uniq } from 'es-toolkit';
import {
  createIdListQueries,
  type LiveQuery,
  type Persistence,
} from '../../services/firebase/liveQuery';
import { combineQueryList, mapQuery, type QueryState } from './queryState';
import { useLiveQueries, useLiveQueryStates } from './useLiveQuery';

/** The batches follow the order of `ids`, so appending an id reads only the last batch again. */
function createBatchQueries<Name extends CollectionName>(
  name: Name,
  ids: string[],
  persistence: Persistence,
): LiveQuery<Collections[Name][]>[] {
  return chunk(uniq(ids), MAX_QUERY_DISJUNCTION_COUNT).flatMap((batchIds) =>
    createIdListQueries(name, batchIds, persistence),
  );
}

/** Like `useRecords`, with one listener for each 30 of `ids`. */
export function useRecordBatches<Name extends CollectionName>(
  name: Name,
  ids: string[] | undefined,
  persistence: Persistence = 'never',
): QueryState<Map<string, Collections[Name]>> {
  const batches = useLiveQueries(ids && createBatchQueries(name, ids, persistence));
  return mapQuery(batches, (data) => indexById(data.flat()));
}

/** Like `useRecordBatches`, but returns the records that have arrived and waits for none. */
export function useLoadedRecords<Name extends CollectionName>(
  name: Name,
  ids: string[],
): { records: Collections[Name][]; error: Error | null } {
  const batches = useLiveQueryStates(createBatchQueries(name, ids, 'never'));
  return {
    records: batches.flatMap(({ data }) => data ?? []),
    error: combineQueryList(batches).error,
  };
}
