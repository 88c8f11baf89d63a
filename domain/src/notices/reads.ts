import type { Notice, NoticeRead } from './types';

/**
 * The `noticeId` of the NoticeRead that "Mark all as read" writes. It covers every notice created
 * up to its `readAt`, so one write also marks the notices that the app has not loaded.
 */
export const ALL_NOTICES_ID = '*';

export interface FeedNotice extends Notice {
  isUnread: boolean;
}

export function buildNoticeRead(profileId: string, noticeId: string, readAt: number): NoticeRead {
  return { id: `${profileId}_${noticeId}`, profileId, noticeId, readAt };
}

export function isNoticeRead(notice: Notice, reads: NoticeRead[]): boolean {
  return reads.some(({ noticeId, readAt }) =>
    noticeId === ALL_NOTICES_ID ? notice.createdAt <= readAt : noticeId === notice.id,
  );
}
