import type { PushGateway } from '@cavalletto/domain/notices/push';
import type { Reminder } from '@cavalletto/domain/settings/reminders';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** The operating system's notification permission, local notifications and taps. */
export interface DeviceNotifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Opens the system's permission dialog, and returns the answer. */
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  /** Makes `reminders` the only scheduled notifications. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Removes the app's notifications from the lock screen and the notification list. */
  dismissNotifications: () => Promise<void>;
  /** Reports each tap on a notification, including one that launched the app. Returns the unsubscriber. */
  onOpen: (listener: (deepLink: string) => void) => () => void;
}

/** The device's side of `PushGateway`. */
export interface PushReceiver extends Pick<PushGateway, 'registerDevice' | 'onReceive'> {
  /** Invalidates the device's push token. On Android it needs the network. */
  unregisterDevice: () => Promise<void>;
}
