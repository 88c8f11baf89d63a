import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { radius } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useRefresh } from '../../hooks/common/useRefresh';

export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { isRefreshing, refreshQueries } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      progressViewOffset={radius.header}
    />
  );
}
