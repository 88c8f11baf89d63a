import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../contexts/ProfileContext';
import { useNoticeCacheSync } from '../hooks/notices/useNoticeCacheSync';
import { useUnreadNotices } from '../hooks/notices/useUnreadNotices';
import { listTabRoutes } from './roleRoutes';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

/** The badge's listener also keeps the feed in the offline cache before its tab is opened. */
function useNoticesTabOptions(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const { countText, countLabel } = useUnreadNotices();
  return {
    tabBarBadge: countText,
    tabBarAccessibilityLabel: countLabel && `${t('common.tabs.Notices')}, ${countLabel}`,
  };
}

export function RoleTabs(): ReactNode {
  const { role } = useProfile();
  const noticesOptions = useNoticesTabOptions();
  useNoticeCacheSync();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {listTabRoutes(role).map(({ name, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={name === 'Notices' ? noticesOptions : undefined}
        />
      ))}
    </Tab.Navigator>
  );
}
