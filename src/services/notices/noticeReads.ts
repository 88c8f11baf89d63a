import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import { ALL_NOTICES_ID } from '@cavalletto/domain/notices/reads';
import type { NoticeRead } from '@cavalletto/domain/notices/types';
import { chunk } from 'es-toolkit';
import { doc, type Firestore, setDoc, Timestamp, where } from 'firebase/firestore';
import { createListQuery, type LiveQuery } from '../firebase/liveQuery';

/** The profile's reads of `noticeIds`, and its "Mark all as read". */
export function queryNoticeReads(
  profileId: string,
  noticeIds: string[],
): LiveQuery<NoticeRead[]>[] {
  return chunk([ALL_NOTICES_ID, ...noticeIds], MAX_QUERY_DISJUNCTION_COUNT).map((idChunk) =>
    createListQuery('noticeReads', {
      key: [profileId, idChunk],
      persistence: 'never',
      constraints: [where('profileId', '==', profileId), where('noticeId', 'in', idChunk)],
    }),
  );
}

/** Offline, Firestore queues the write in memory, and the promise settles after reconnection. */
export function saveNoticeRead(
  firestore: Firestore,
  { id, profileId, noticeId, readAt }: NoticeRead,
): Promise<void> {
  return setDoc(doc(firestore, 'noticeReads', id), {
    profileId,
    noticeId,
    readAt: Timestamp.fromMillis(readAt),
  });
}
