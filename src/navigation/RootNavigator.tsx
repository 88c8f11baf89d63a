import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useProfile } from '../contexts/ProfileContext';
import { useTheme } from '../contexts/ThemeContext';
import { linking } from './linking';
import { NotificationLinks } from './NotificationLinks';
import { listStackRoutes } from './roleRoutes';
import { RoleTabs } from './RoleTabs';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactNode {
  const { role } = useProfile();
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      key={role}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {listStackRoutes(role).map(({ name, component, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
            // Other parameters open a new screen instead of reusing the state of the current one.
            getId={({ params }) => JSON.stringify(params)}
          />
        ))}
      </Stack.Navigator>
      {isReady && <NotificationLinks />}
    </NavigationContainer>
  );
}
