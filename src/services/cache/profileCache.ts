import { DAY_MS, SECOND_MS } from '@cavalletto/domain/common/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { Firestore } from 'firebase/firestore';
import type { KeyValueStorage } from '../device/storage';
import { ListenerRegistry } from './ListenerRegistry';

/** A stored cache with another version is discarded and read again from the server. */
const CACHE_FORMAT_VERSION = '1';
/** Covers the summer break. A query that no screen has read for this long is no longer stored. */
const MAX_QUERY_AGE_MS = 120 * DAY_MS;

/** The query cache of one signed-in profile. */
export interface ProfileCache {
  profileId: string;
  queryClient: QueryClient;
  listeners: ListenerRegistry;
  /** Closes every listener and deletes the cache from memory and from storage. */
  erase: () => Promise<void>;
}

function shouldDehydrateQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < MAX_QUERY_AGE_MS;
}

/** Restores the stored cache of `profileId`, without any network request. */
export async function openProfileCache(
  firestore: Firestore,
  storage: KeyValueStorage,
  profileId: string,
): Promise<ProfileCache> {
  let isErased = false;
  const createPersister = (throttleTime: number): Persister =>
    createAsyncStoragePersister({
      throttleTime,
      key: `cavalletto.cache.${profileId}`,
      storage: {
        getItem: storage.getItem,
        removeItem: storage.removeItem,
        // The persister throttles writes, so one can still be pending when the cache is erased.
        setItem: (key, value) => (isErased ? undefined : storage.setItem(key, value)),
      },
    });
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const options = {
    queryClient,
    persister: createPersister(SECOND_MS),
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: { shouldDehydrateQuery },
  };

  // The library deletes an unreadable cache before it rejects; the app then starts with an empty one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(console.warn);
  const stopPersisting = persistQueryClientSubscribe(options);
  // The server has no copy of a local change, and the app can close before a throttled write.
  const unthrottledOptions = { ...options, persister: createPersister(0) };
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && query.meta?.isLocal) void persistQueryClientSave(unthrottledOptions);
  });

  return {
    profileId,
    queryClient,
    listeners: new ListenerRegistry(firestore, queryClient),
    async erase() {
      isErased = true;
      stopPersisting();
      queryClient.clear();
      await options.persister.removeClient();
    },
  };
}

/** Returns the time of the newest server value in the cache. */
export function getLastSyncTime(queryClient: QueryClient): number {
  const queries = queryClient.getQueryCache().getAll();
  return Math.max(...queries.map(({ state }) => state.dataUpdatedAt));
}
