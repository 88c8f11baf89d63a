import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useForegroundCount } from '../hooks/settings/useForegroundCount';
import type { NotificationPermission } from '../services/settings/notificationAdapters';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

interface PermissionState {
  /** Null until the system has reported it. */
  permission: NotificationPermission | null;
  /** Opens the permission dialog or, after a denial, the system settings. */
  enableNotifications: () => Promise<void>;
}

const [NotificationPermissionContext, useNotificationPermission] =
  createRequiredContext<PermissionState>('NotificationPermissionContext');

export { useNotificationPermission };

export function NotificationPermissionProvider({ children }: { children: ReactNode }): ReactNode {
  const { notifications } = useServices();
  const foregroundCount = useForegroundCount();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    notifications.getPermission().then(setPermission, console.warn);
  }, [foregroundCount, notifications]);

  const state = useMemo(
    () => ({
      permission,
      enableNotifications: () =>
        permission === 'denied'
          ? notifications.openSystemSettings()
          : notifications.requestPermission().then(setPermission),
    }),
    [notifications, permission],
  );
  return <NotificationPermissionContext value={state}>{children}</NotificationPermissionContext>;
}
