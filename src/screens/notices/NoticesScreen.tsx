import { AUTHOR_ROLES } from '@cavalletto/domain/notices/callables';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeList } from '../../components/notices/NoticeList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useProfile } from '../../contexts/ProfileContext';
import { useToast } from '../../contexts/ToastContext';
import { useNoticeFeed } from '../../hooks/notices/useNoticeFeed';
import { useUnreadNotices } from '../../hooks/notices/useUnreadNotices';
import type { NoticeFilter } from '../../services/notices/queryNoticePage';

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const feed = useNoticeFeed();
  const unread = useUnreadNotices();
  const isAuthor = AUTHOR_ROLES.includes(useProfile().role);
  const hasUnread =
    unread.countLabel !== undefined || feed.notices.some(({ isUnread }) => isUnread);

  function markAllRead(): void {
    unread.markAllRead();
    showToast(t('notices.markedAllRead'));
  }

  return (
    <Screen
      title={t('notices.title')}
      overline={unread.countLabel ?? t('notices.overline')}
      headerActions={
        <>
          {hasUnread && (
            <IconButton
              icon="checkmark-done"
              label={t('notices.markAllRead')}
              onPress={markAllRead}
            />
          )}
          {isAuthor && (
            <IconButton
              icon="add"
              label={t('notices.composer.title')}
              onPress={() => navigation.navigate('NoticeComposer')}
            />
          )}
        </>
      }
      headerContent={
        isAuthor && (
          <SegmentedControl<NoticeFilter['source']>
            placement="header"
            value={feed.filter.source}
            onChange={(source) => feed.selectFilter({ source, category: null })}
            options={[
              { value: 'received', label: t('notices.sources.received') },
              { value: 'sent', label: t('notices.sources.sent') },
            ]}
          />
        )
      }
    >
      <NoticeList key={feed.filter.source} feed={feed} />
    </Screen>
  );
}
