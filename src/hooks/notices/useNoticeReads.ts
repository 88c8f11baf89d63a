import { buildNoticeRead, type FeedNotice, isNoticeRead } from '@cavalletto/domain/notices/reads';
import type { NoticeRead } from '@cavalletto/domain/notices/types';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useCache } from '../../contexts/CacheContext';
import { useServices } from '../../contexts/ServicesContext';
import { pendingReadsOptions, queueNoticeRead } from '../../services/notices/pendingReads';

function applyReads(notice: FeedNotice, reads: NoticeRead[]): FeedNotice {
  return isNoticeRead(notice, reads) ? { ...notice, isUnread: false } : notice;
}

/** Returns `notices` with the reads that the server has not confirmed yet. */
export function useOptimisticReads(notices: FeedNotice[] = []): FeedNotice[] {
  const { data: pendingReads = [] } = useQuery(pendingReadsOptions);
  return notices.map((notice) => applyReads(notice, pendingReads));
}

/** `readAt` defaults to the server's current time. */
export function useMarkRead(): (noticeId: string, readAt?: number) => void {
  const { firestore, clock } = useServices().backend;
  const { queryClient, profileId } = useCache();
  return useCallback(
    (noticeId: string, readAt = clock.getTime()) =>
      queueNoticeRead(firestore, queryClient, buildNoticeRead(profileId, noticeId, readAt)),
    [clock, firestore, profileId, queryClient],
  );
}
