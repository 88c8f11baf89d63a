import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRefresh } from '../../hooks/common/useRefresh';
import { isPermissionError } from '../../services/firebase/liveQuery';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  error,
  skeleton,
}: {
  error: Error | null;
  skeleton: SkeletonShape;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isRefreshing, refreshQueries } = useRefresh();

  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={t('common.offline.title')}
        message={t('common.offline.notCached')}
      />
    );
  }
  if (!error || isRefreshing) return <Skeleton shape={skeleton} />;
  return (
    <EmptyState
      illustration="error"
      title={t('common.errors.loadTitle')}
      message={t(
        isPermissionError(error) ? 'common.errors.forbidden' : 'common.errors.unavailable',
      )}
      action={{ label: t('common.tryAgain'), onPress: refreshQueries }}
    />
  );
}
