import type { NoticeRead } from '@cavalletto/domain/notices/types';
import { type QueryClient, queryOptions, skipToken } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';
import { getLastSyncTime } from '../cache/profileCache';
import { saveNoticeRead } from './noticeReads';

/** Reads that the server has not confirmed. Firestore's own write queue is lost when the app closes. */
export const pendingReadsOptions = queryOptions<NoticeRead[]>({
  queryKey: ['pendingNoticeReads'],
  queryFn: skipToken,
  meta: { isPersisted: true, isLocal: true },
});

function getPendingReads(queryClient: QueryClient): NoticeRead[] {
  return queryClient.getQueryData(pendingReadsOptions.queryKey) ?? [];
}

function setPendingReads(queryClient: QueryClient, reads: NoticeRead[]): void {
  // A local change must not advance the time in the offline banner.
  const updatedAt = getLastSyncTime(queryClient);
  queryClient.setQueryData(pendingReadsOptions.queryKey, reads, { updatedAt });
}

async function sendPendingRead(
  firestore: Firestore,
  queryClient: QueryClient,
  read: NoticeRead,
): Promise<void> {
  // Firestore retries network failures itself, so a rejection is final.
  await saveNoticeRead(firestore, read).catch(console.warn);
  const otherReads = getPendingReads(queryClient).filter((other) => !isEqual(other, read));
  setPendingReads(queryClient, otherReads);
}

export function queueNoticeRead(
  firestore: Firestore,
  queryClient: QueryClient,
  read: NoticeRead,
): void {
  const otherReads = getPendingReads(queryClient).filter(({ id }) => id !== read.id);
  setPendingReads(queryClient, [...otherReads, read]);
  void sendPendingRead(firestore, queryClient, read);
}

/** Sends the reads that were still pending when the app last closed. */
export function resendPendingReads(firestore: Firestore, queryClient: QueryClient): void {
  for (const read of getPendingReads(queryClient))
    void sendPendingRead(firestore, queryClient, read);
}
