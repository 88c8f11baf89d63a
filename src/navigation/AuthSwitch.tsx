import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ProfileProvider } from '../components/auth/ProfileProvider';
import { StudentDataSync } from '../components/exams/StudentDataSync';
import { ErrorScreen } from '../components/ui/ErrorScreen';
import { useAuth } from '../contexts/AuthContext';
import { CacheProvider } from '../contexts/CacheContext';
import { useProfile } from '../contexts/ProfileContext';
import { RemindersProvider } from '../contexts/RemindersContext';
import { SettingsProvider } from '../contexts/SettingsContext';
import { usePushHandler } from '../hooks/settings/usePushHandler';
import { usePushRegistration } from '../hooks/settings/usePushRegistration';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { RootNavigator } from './RootNavigator';

function SignedInApp(): ReactNode {
  const { role } = useProfile();
  usePushHandler();
  if (role !== 'student') return <RootNavigator />;
  return (
    <RemindersProvider>
      <RootNavigator />
      <StudentDataSync />
    </RemindersProvider>
  );
}

/** Shows sign-in or the signed-in app. The splash screen covers the restore from local storage. */
export function AuthSwitch(): ReactNode {
  const { state } = useAuth();
  usePushRegistration();

  useEffect(() => {
    if (state.status !== 'restoring') hideSplashScreen();
  }, [state.status]);

  return (
    <ErrorBoundary FallbackComponent={ErrorScreen}>
      {state.status === 'signedOut' && <SignInScreen signOutReason={state.reason} />}
      {state.status === 'signedIn' && (
        <CacheProvider cache={state.cache}>
          <ProfileProvider>
            <SettingsProvider initialSettings={state.initialSettings}>
              <SignedInApp />
            </SettingsProvider>
          </ProfileProvider>
        </CacheProvider>
      )}
    </ErrorBoundary>
  );
}
