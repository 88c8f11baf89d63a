import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRefresh } from '../../hooks/common/useRefresh';
import type { NoticeFeed } from '../../hooks/notices/useNoticeFeed';
import { Button } from '../ui/Button';
import { FooterNote } from '../ui/FooterNote';

/** The state of the notices that are older than those on screen. */
export function NoticeListFooter({ feed }: { feed: NoticeFeed }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isRefreshing, refreshQueries } = useRefresh();

  if (feed.notices.length === 0 || (feed.isLoaded && !feed.hasNextPage)) return null;
  if (!isOnline) return <FooterNote>{t('notices.older.offline')}</FooterNote>;
  if (feed.error) {
    return (
      <>
        <FooterNote>{t('notices.older.failed')}</FooterNote>
        <Button
          variant="text"
          label={t('common.tryAgain')}
          isLoading={isRefreshing}
          onPress={refreshQueries}
        />
      </>
    );
  }
  return (
    <Button
      variant="text"
      label={t('notices.older.action')}
      isLoading={!feed.isLoaded}
      onPress={feed.loadNextPage}
    />
  );
}
