import { NOTICE_PAGE_SIZE } from '@cavalletto/domain/notices/paging';
import { ALL_NOTICES_ID } from '@cavalletto/domain/notices/reads';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../contexts/ProfileContext';
import { queryLatestNotices } from '../../services/notices/queryNoticePage';
import { useLiveQuery } from '../common/useLiveQuery';
import { useMarkRead, useOptimisticReads } from './useNoticeReads';

interface UnreadNotices {
  /** "3", or "20+" when the whole first page is unread. Undefined when nothing is unread. */
  countText?: string;
  /** "3 unread". Undefined when nothing is unread. */
  countLabel?: string;
  markAllRead: () => void;
}

/** Counts the unread notices of the feed's first page. */
export function useUnreadNotices(): UnreadNotices {
  const { t } = useTranslation();
  const markRead = useMarkRead();
  const notices = useOptimisticReads(useLiveQuery(queryLatestNotices(useProfile())).data);
  const count = notices.filter(({ isUnread }) => isUnread).length;

  function markAllRead(): void {
    // Not the current time: a notice that has not reached this phone yet must stay unread.
    const [newestNotice] = notices;
    if (newestNotice) markRead(ALL_NOTICES_ID, newestNotice.createdAt);
  }

  if (count === 0) return { markAllRead };
  const countText = count > NOTICE_PAGE_SIZE ? `${NOTICE_PAGE_SIZE}+` : String(count);
  return { countText, countLabel: t('notices.unreadCount', { count, countText }), markAllRead };
}
