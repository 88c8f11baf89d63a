import type { CollectionName, Collections } from '@cavalletto/domain/collections';
import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import { chunk, uniq } from 'es-toolkit';
import { createIdListQueries, type Persistence } from '../../services/firebase/liveQuery';
import { mapQuery, type QueryState } from './queryState';
import { useLiveQueries } from './useLiveQuery';

/**
 * Like `useRecords`, with one listener for each 30 of `ids`. The batches follow the order of
 * `ids`, so appending an id reads only the last batch again.
 */
export function useRecordBatches<Name extends CollectionName>(
  name: Name,
  ids: string[] | undefined,
  persistence: Persistence = 'never',
): QueryState<Map<string, Collections[Name]>> {
  const batches = useLiveQueries(
    ids &&
      chunk(uniq(ids), MAX_QUERY_DISJUNCTION_COUNT).flatMap((batchIds) =>
        createIdListQueries(name, batchIds, persistence),
      ),
  );
  return mapQuery(batches, (data) => new Map(data.flat().map((record) => [record.id, record])));
}
