// Optimistic concurrency for a document that many calls read and then write. Transactions would
// each hold a read lock on it while waiting for the write lock, and deadlock.
import { type DocumentSnapshot, GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { encodeTimes } from '../common/database';

function isWriteConflict(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return code === GrpcStatus.ALREADY_EXISTS || code === GrpcStatus.FAILED_PRECONDITION;
}

/** Writes `record`, and fails the whole `batch` if the document has changed since `snapshot`. */
export function compareAndSet(batch: WriteBatch, snapshot: DocumentSnapshot, record: object): void {
  const reference = snapshot.ref.withConverter(null);
  if (snapshot.exists) {
    batch.update(reference, encodeTimes(record), { lastUpdateTime: snapshot.updateTime });
  } else {
    batch.create(reference, encodeTimes(record));
  }
}

/** Runs `operation`, and again each time that a concurrent call has written first. */
export async function retryOnWriteConflict<Output>(
  operation: () => Promise<Output>,
): Promise<Output> {
  while (true) {
    try {
      return await operation();
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
    }
  }
}
