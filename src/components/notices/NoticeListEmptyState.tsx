import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeFeed } from '../../hooks/notices/useNoticeFeed';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';

export function NoticeListEmptyState({ feed }: { feed: NoticeFeed }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { source, category } = feed.filter;

  if (!feed.isLoaded) return <QueryFallback error={feed.error} skeleton="cards" />;
  if (source === 'sent') {
    return (
      <EmptyState
        illustration="notices"
        title={t('notices.empty.sentTitle')}
        message={t('notices.empty.sentMessage')}
        action={{
          label: t('notices.empty.sentAction'),
          onPress: () => navigation.navigate('NoticeComposer'),
        }}
      />
    );
  }
  if (category) {
    return (
      <EmptyState
        illustration="search"
        title={t('notices.empty.categoryTitle', { category: t(`notices.categories.${category}`) })}
        message={t('notices.empty.categoryMessage')}
        action={{
          label: t('common.search.showAll'),
          onPress: () => feed.selectFilter({ source, category: null }),
        }}
      />
    );
  }
  return (
    <EmptyState
      illustration="notices"
      title={t('notices.empty.receivedTitle')}
      message={t('notices.empty.receivedMessage')}
      action={{
        label: t('notices.empty.receivedAction'),
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );
}
