import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoSearchResults({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.search.emptyTitle')}
      message={t('common.search.emptyMessage')}
      action={{ label: t('common.search.showAll'), onPress: onClear }}
    />
  );
}
