import { hashKey, type QueryClient } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import type { LiveQuery } from '../firebase/liveQuery';
import { runWithTimeout } from '../runWithTimeout';

interface Listener {
  unsubscribe: () => void;
  /** True once the server has sent a value. */
  isLive: boolean;
}

/** Keeps one Firestore listener for each observed query, and copies its values to the cache. */
export class ListenerRegistry {
  private readonly listenersByHash = new Map<string, Listener>();

  constructor(
    private readonly firestore: Firestore,
    private readonly queryClient: QueryClient,
  ) {
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      const isUnobserved = type === 'observerRemoved' && query.getObserversCount() === 0;
      if (isUnobserved || type === 'removed') this.closeListener(query.queryHash);
    });
  }

  isLive(key: unknown[]): boolean {
    return this.listenersByHash.get(hashKey(key))?.isLive ?? false;
  }

  /** The `queryFn` of `liveQuery`. A live listener answers from the cache, at no read cost. */
  async fetchValue<Value>(liveQuery: LiveQuery<Value>, signal: AbortSignal): Promise<Value> {
    if (!this.isLive(liveQuery.key))
      await runWithTimeout(() => this.openListener(liveQuery, signal));
    return this.queryClient.getQueryData(liveQuery.key) as Value;
  }

  /** Resolves at the first value. After a timeout the listener stays open and can still succeed. */
  private openListener<Value>(
    { key, subscribe }: LiveQuery<Value>,
    signal: AbortSignal,
  ): Promise<void> {
    const hash = hashKey(key);
    this.closeListener(hash);

    return new Promise((resolve, reject) => {
      const storeValue = (value: Value): void => {
        listener.isLive = true;
        this.queryClient.setQueryData(key, value);
        resolve();
      };
      const handleError = (error: Error): void => {
        this.closeListener(hash);
        reject(error);
        // The promise of a live listener has settled, so a refetch has to report the error.
        if (listener.isLive) void this.queryClient.refetchQueries({ queryKey: key, exact: true });
      };
      const listener = {
        isLive: false,
        unsubscribe: subscribe(this.firestore, storeValue, handleError),
      };
      this.listenersByHash.set(hash, listener);
      signal.addEventListener('abort', () => reject(new Error(`Query ${hash} was cancelled`)));
    });
  }

  private closeListener(hash: string): void {
    this.listenersByHash.get(hash)?.unsubscribe();
    this.listenersByHash.delete(hash);
  }
}
