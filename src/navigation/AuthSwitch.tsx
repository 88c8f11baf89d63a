import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ProfileProvider } from '../components/auth/ProfileProvider';
import { StudentDataSync } from '../components/exams/StudentDataSync';
import { ErrorScreen } from '../components/ui/ErrorScreen';
import { useAuth } from '../contexts/AuthContext';
import { CacheProvider } from '../contexts/CacheContext';
import { useProfile } from '../contexts/ProfileContext';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { RootNavigator } from './RootNavigator';

function SignedInApp(): ReactNode {
  const { role } = useProfile();
  return (
    <>
      <RootNavigator />
      {role === 'student' && <StudentDataSync />}
    </>
  );
}

/** Shows sign-in or the signed-in app. The splash screen covers the restore from local storage. */
export function AuthSwitch(): ReactNode {
  const { state } = useAuth();

  useEffect(() => {
    if (state.status !== 'restoring') hideSplashScreen();
  }, [state.status]);

  return (
    <ErrorBoundary FallbackComponent={ErrorScreen}>
      {state.status === 'signedOut' && <SignInScreen signOutReason={state.reason} />}
      {state.status === 'signedIn' && (
        <CacheProvider cache={state.cache}>
          <ProfileProvider>
            <SignedInApp />
          </ProfileProvider>
        </CacheProvider>
      )}
    </ErrorBoundary>
  );
}
