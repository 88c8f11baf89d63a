import { MINUTE_MS } from '@cavalletto/domain/common/time';
import { useEffect, useMemo } from 'react';
import { useAuth } from '../../contexts/AuthContext';
import { useNotificationPermission } from '../../contexts/NotificationPermissionContext';
import { useServices } from '../../contexts/ServicesContext';
import { PushRegistration } from '../../services/settings/PushRegistration';
import { useIsOnline } from '../common/useIsOnline';
import { useForegroundCount } from './useForegroundCount';

const RETRY_DELAY_MS = MINUTE_MS;

/** Runs `operation`, and again RETRY_DELAY_MS after each failure. Returns the canceller. */
function retryUntilSuccess(operation: () => Promise<void>): () => void {
  let isCancelled = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function runAttempt(): void {
    operation().catch(() => {
      if (!isCancelled) timer = setTimeout(runAttempt, RETRY_DELAY_MS);
    });
  }

  runAttempt();
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}

/**
 * Registers the push token while signed in, and unregisters it while signed out. It repeats on
 * reconnect and on foreground, because the system can rotate the token and another phone can
 * replace it on the profile.
 */
export function usePushRegistration(): void {
  const services = useServices();
  const { state } = useAuth();
  const { permission } = useNotificationPermission();
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();
  const registration = useMemo(() => new PushRegistration(services), [services]);

  useEffect(() => {
    // Also offline: iOS unregisters the device without the network.
    if (state.status === 'signedOut')
      return retryUntilSuccess(() => registration.unregisterToken());
    if (state.status === 'signedIn' && permission === 'granted' && isOnline) {
      return retryUntilSuccess(() => registration.registerToken(state.cache.profileId));
    }
  }, [foregroundCount, isOnline, permission, registration, state]);
}
