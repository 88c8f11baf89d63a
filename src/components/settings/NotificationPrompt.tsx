import type { ReactNode } from 'react';
import { useNotificationPermission } from '../../contexts/NotificationPermissionContext';
import { useSettings } from '../../contexts/SettingsContext';
import { PermissionCard } from './PermissionCard';

/** Invites the user to turn on notifications, until they answer the system or dismiss it. */
export function NotificationPrompt(): ReactNode {
  const { permission } = useNotificationPermission();
  const { isNotificationPromptDismissed, changeSettings } = useSettings();
  if (permission !== 'undetermined' || isNotificationPromptDismissed) return null;
  return (
    <PermissionCard onDismiss={() => changeSettings({ isNotificationPromptDismissed: true })} />
  );
}
