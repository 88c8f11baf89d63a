import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { restoreAccount, signOutAccount, watchSessionEnd } from '../services/auth/account';
import { openProfileCache, type ProfileCache } from '../services/cache/profileCache';
import {
  type DeviceSettings,
  eraseDeviceSettings,
  readDeviceSettings,
} from '../services/settings/deviceSettings';
import { eraseReminders } from '../services/settings/reminders';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

export type SignOutReason = 'requested' | 'accountNotEnabled' | 'unauthenticated';

type AuthState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason: SignOutReason }
  | { status: 'signedIn'; cache: ProfileCache; initialSettings: DeviceSettings };

interface Auth {
  state: AuthState;
  openAccount: (profileId: string) => Promise<void>;
  signOut: (reason: SignOutReason) => Promise<void>;
}

const [AuthContext, useAuth] = createRequiredContext<Auth>('AuthContext');

export { useAuth };

export function AuthProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [state, setState] = useState<AuthState>({ status: 'restoring' });
  const cache = state.status === 'signedIn' ? state.cache : null;

  const openAccount = useCallback(
    async (profileId: string) => {
      const { backend, storage } = services;
      setState({
        status: 'signedIn',
        cache: await openProfileCache(backend.firestore, storage, profileId),
        initialSettings: await readDeviceSettings(storage),
      });
    },
    [services],
  );

  const signOut = useCallback(
    async (reason: SignOutReason) => {
      setState((current) =>
        current.status === 'signedIn' ? { status: 'signedOut', reason } : current,
      );
      await Promise.all([
        cache?.erase(),
        signOutAccount(services),
        eraseReminders(services),
        eraseDeviceSettings(services.storage),
      ]);
    },
    [cache, services],
  );

  useEffect(() => {
    void restoreAccount(services).then((profileId) =>
      profileId ? openAccount(profileId) : setState({ status: 'signedOut', reason: 'requested' }),
    );
  }, [openAccount, services]);

  useEffect(() => {
    if (cache) return watchSessionEnd(services, cache.profileId, () => signOut('unauthenticated'));
  }, [cache, services, signOut]);

  const auth = useMemo(() => ({ state, openAccount, signOut }), [state, openAccount, signOut]);
  return <AuthContext value={auth}>{children}</AuthContext>;
}
