import { onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { fontAssets } from './constants/fonts';
import { AuthProvider } from './contexts/AuthContext';
import { LocaleProvider } from './contexts/LocaleContext';
import { NotificationPermissionProvider } from './contexts/NotificationPermissionContext';
import { ServicesContext } from './contexts/ServicesContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { AuthSwitch } from './navigation/AuthSwitch';
import type { Services } from './services/types';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [{ languageCode }] = useLocales();

  useEffect(() => onlineManager.setEventListener(services.networkMonitor.subscribe), [services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <LocaleProvider locale={languageCode === 'it' ? 'it' : 'en'}>
                <StatusBar style="light" />
                <ToastProvider>
                  <NotificationPermissionProvider>
                    <AuthProvider>{(areFontsLoaded || fontError) && <AuthSwitch />}</AuthProvider>
                  </NotificationPermissionProvider>
                </ToastProvider>
              </LocaleProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
