import type { Firestore } from 'firebase/firestore';
import type { LiveQuery } from '../firebase/liveQuery';

/** Reports the concatenated results of `liveQueries` once each has answered, and at every change. */
export function subscribeToLists<Item>(
  firestore: Firestore,
  liveQueries: LiveQuery<Item[]>[],
  onItems: (items: Item[]) => void,
  onError: (error: Error) => void,
): () => void {
  const itemsByQueryIndex = new Map<number, Item[]>();

  function storeItems(queryIndex: number, items: Item[]): void {
    itemsByQueryIndex.set(queryIndex, items);
    if (itemsByQueryIndex.size === liveQueries.length) {
      onItems([...itemsByQueryIndex.values()].flat());
    }
  }

  const unsubscribeCallbacks = liveQueries.map(({ subscribe }, queryIndex) =>
    subscribe(firestore, (items) => storeItems(queryIndex, items), onError),
  );
  return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
}
