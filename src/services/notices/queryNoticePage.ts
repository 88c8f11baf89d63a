import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import { listAudienceKeys } from '@cavalletto/domain/notices/audience';
import { LAST_PAGE_LIMIT, mergePage, type PageRange } from '@cavalletto/domain/notices/paging';
import { type FeedNotice, isNoticeRead } from '@cavalletto/domain/notices/reads';
import type { Notice, NoticeCategory, NoticeRead } from '@cavalletto/domain/notices/types';
import type { Profile } from '@cavalletto/domain/people/types';
import { chunk, compact, isEqual, noop } from 'es-toolkit';
import {
  documentId,
  endAt,
  limit,
  orderBy,
  type QueryConstraint,
  startAfter,
  where,
} from 'firebase/firestore';
import { createListQuery, type LiveQuery } from '../firebase/liveQuery';
import { queryNoticeReads } from './noticeReads';
import { subscribeToLists } from './subscribeToLists';

export interface NoticeFilter {
  source: 'received' | 'sent';
  /** Null for every category. */
  category: NoticeCategory | null;
}

export const DEFAULT_NOTICE_FILTER: NoticeFilter = { source: 'received', category: null };

/** It starts with the collection name, so `useRecord` finds a notice in a cached page. */
export const NOTICE_PAGE_KEY_PREFIX = ['notices', 'page'];

/** Returns one constraint for each query. More than 30 audiences need several queries. */
function listSourceConstraints(profile: Profile, { source }: NoticeFilter): QueryConstraint[] {
  if (source === 'sent') return [where('authorId', '==', profile.id)];
  return chunk(listAudienceKeys(profile), MAX_QUERY_DISJUNCTION_COUNT).map((audienceKeys) =>
    where('audienceKey', 'in', audienceKeys),
  );
}

function queryNotices(
  profile: Profile,
  filter: NoticeFilter,
  range: PageRange,
): LiveQuery<Notice[]>[] {
  const { startCursor, endCursor } = range;
  return listSourceConstraints(profile, filter).map((sourceConstraint, index) =>
    createListQuery('notices', {
      key: [filter, range, index],
      persistence: 'never',
      constraints: compact([
        sourceConstraint,
        filter.category && where('category', '==', filter.category),
        orderBy('createdAt', 'desc'),
        orderBy(documentId(), 'desc'),
        startCursor && startAfter(new Date(startCursor.createdAt), startCursor.id),
        endCursor ? endAt(new Date(endCursor.createdAt), endCursor.id) : limit(LAST_PAGE_LIMIT),
      ]),
    }),
  );
}

function toFeedNotice(notice: Notice, profile: Profile, reads: NoticeRead[]): FeedNotice {
  return { ...notice, isUnread: notice.authorId !== profile.id && !isNoticeRead(notice, reads) };
}

/**
 * One page of notices, newest first. It follows the reads of only those notices, and reports both
 * together. Only the first page of the unfiltered feed is stored for offline use.
 */
export function queryNoticePage(
  profile: Profile,
  filter: NoticeFilter,
  range: PageRange,
): LiveQuery<FeedNotice[]> {
  const isLatestPage =
    isEqual(filter, DEFAULT_NOTICE_FILTER) && !range.startCursor && !range.endCursor;
  return {
    key: [...NOTICE_PAGE_KEY_PREFIX, filter, range, listAudienceKeys(profile)],
    persistence: isLatestPage ? 'always' : 'never',
    subscribe(firestore, onValue, onError) {
      let unsubscribeFromReads = noop;

      function subscribeToReads(notices: Notice[]): void {
        const unsubscribeFromPreviousReads = unsubscribeFromReads;
        const noticeIds = notices
          .filter(({ authorId }) => authorId !== profile.id)
          .map(({ id }) => id);
        unsubscribeFromReads = subscribeToLists(
          firestore,
          queryNoticeReads(profile.id, noticeIds),
          (reads) => onValue(notices.map((notice) => toFeedNotice(notice, profile, reads))),
          onError,
        );
        // In this order Firestore reuses the open listener when `noticeIds` has not changed.
        unsubscribeFromPreviousReads();
      }

      const unsubscribeFromNotices = subscribeToLists(
        firestore,
        queryNotices(profile, filter, range),
        (notices) => subscribeToReads(mergePage(notices, range)),
        onError,
      );
      return () => {
        unsubscribeFromNotices();
        unsubscribeFromReads();
      };
    },
  };
}

export function queryLatestNotices(profile: Profile): LiveQuery<FeedNotice[]> {
  return queryNoticePage(profile, DEFAULT_NOTICE_FILTER, { startCursor: null, endCursor: null });
}
