import { joinPages, listPageRanges, type NoticeCursor } from '@cavalletto/domain/notices/paging';
import type { FeedNotice } from '@cavalletto/domain/notices/reads';
import { useState } from 'react';
import { useProfile } from '../../contexts/ProfileContext';
import {
  DEFAULT_NOTICE_FILTER,
  type NoticeFilter,
  queryLatestNotices,
  queryNoticePage,
} from '../../services/notices/queryNoticePage';
import { useIsOnline } from '../common/useIsOnline';
import { useLiveQueries, useLiveQuery } from '../common/useLiveQuery';
import { useOptimisticReads } from './useNoticeReads';

export interface NoticeFeed {
  filter: NoticeFilter;
  notices: FeedNotice[];
  /** False until every requested page has arrived. `notices` then holds those already known. */
  isLoaded: boolean;
  hasNextPage: boolean;
  error: Error | null;
  selectFilter: (filter: NoticeFilter) => void;
  loadNextPage: () => void;
}

interface FeedRequest {
  filter: NoticeFilter;
  /** The end of each page but the last. */
  cursors: NoticeCursor[];
  /** Shown until the pages arrive, and offline. */
  knownNotices: FeedNotice[];
}

export function useNoticeFeed(): NoticeFeed {
  const profile = useProfile();
  const isOnline = useIsOnline();
  const [{ filter, cursors, knownNotices }, setRequest] = useState<FeedRequest>({
    filter: DEFAULT_NOTICE_FILTER,
    cursors: [],
    knownNotices: [],
  });
  const { data: latestNotices = [] } = useLiveQuery(queryLatestNotices(profile));
  const { data: pages, error } = useLiveQueries(
    listPageRanges(cursors).map((range) => queryNoticePage(profile, filter, range)),
  );
  const feed = pages ? joinPages(pages) : { notices: knownNotices, nextCursor: null };
  const notices = useOptimisticReads(feed.notices);

  function selectFilter(selectedFilter: NoticeFilter): void {
    setRequest({
      filter: selectedFilter,
      cursors: [],
      knownNotices: latestNotices.filter(({ category }) => category === selectedFilter.category),
    });
  }

  function loadNextPage(): void {
    if (!feed.nextCursor || !isOnline) return;
    setRequest({ filter, cursors: [...cursors, feed.nextCursor], knownNotices: notices });
  }

  return {
    filter,
    notices,
    isLoaded: pages !== undefined,
    hasNextPage: feed.nextCursor !== null,
    error,
    selectFilter,
    loadNextPage,
  };
}
