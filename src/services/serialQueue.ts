import { Mutex } from 'es-toolkit';

type SerialQueue = <Value>(operation: () => Promise<Value>) => Promise<Value>;

/** Returns a function that runs each operation after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  const mutex = new Mutex();
  return async (operation) => {
    await mutex.acquire();
    return operation().finally(() => mutex.release());
  };
}
