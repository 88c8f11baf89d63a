import type { Reminder } from '@cavalletto/domain/settings/reminders';
import type {
  DeviceNotifications,
  NotificationPermission,
} from '../../src/services/settings/notificationAdapters';
import type { DisplayedNotification } from './fakePushReceiver';

/** The operating system's notification service, for the browser preview and the app tests. */
export class MemoryNotifications implements DeviceNotifications {
  permission: NotificationPermission = 'granted';
  /** The answer to the system's permission dialog. */
  permissionAnswer: NotificationPermission = 'granted';
  reminders: Reminder[] = [];
  displayedNotifications: DisplayedNotification[] = [];
  private openListener: ((deepLink: string) => void) | null = null;
  private launchDeepLink: string | null = null;

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.getPermission();
  }

  /** Behaves as a user who turns notifications on in the system settings. */
  openSystemSettings(): Promise<void> {
    this.permission = 'granted';
    return Promise.resolve();
  }

  replaceReminders(reminders: Reminder[]): Promise<void> {
    this.reminders = [...reminders];
    return Promise.resolve();
  }

  dismissNotifications(): Promise<void> {
    this.displayedNotifications = [];
    return Promise.resolve();
  }

  onOpen(listener: (deepLink: string) => void): () => void {
    this.openListener = listener;
    if (this.launchDeepLink) listener(this.launchDeepLink);
    this.launchDeepLink = null;
    return () => {
      this.openListener = null;
    };
  }

  displayNotification(notification: DisplayedNotification): void {
    this.displayedNotifications.push(notification);
  }

  /** Taps `notification`. While the app is closed, the tap is kept for its launch. */
  openNotification({ deepLink }: DisplayedNotification): void {
    if (this.openListener) this.openListener(deepLink);
    else this.launchDeepLink = deepLink;
  }
}
