import { isSameDay } from '@cavalletto/domain/common/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useCache } from '../../contexts/CacheContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useNow } from '../../hooks/common/useNow';
import { useRecord } from '../../hooks/common/useRecords';
import { getLastSyncTime } from '../../services/cache/profileCache';
import { Banner } from './Banner';

/** Appears without a connection, and when the server has not answered on a connected network. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useNow();
  const { queryClient, profileId } = useCache();
  const isOnline = useIsOnline();
  const { error } = useRecord('profiles', profileId);
  if (isOnline && !error) return null;

  const syncTime = getLastSyncTime(queryClient);
  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common.offline.banner', { time: formatDate(syncTime, 'time') })}
        message={isSameDay(syncTime, now) ? undefined : `· ${formatDate(syncTime, 'shortDate')}`}
      />
    </View>
  );
}
