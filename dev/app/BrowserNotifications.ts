import { SECOND_MS } from '@cavalletto/domain/common/time';
import { remove } from 'es-toolkit';
import type { DisplayedNotification } from './fakePushReceiver';
import { MemoryNotifications } from './MemoryNotifications';

const BANNER_ID = 'notification-banner';
const BANNER_DURATION_MS = 5 * SECOND_MS;
const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: calc(env(safe-area-inset-top) + 8px); left: 10px; right: 10px;
  max-width: 420px; margin: auto; padding: 12px 16px; border-radius: 20px; cursor: pointer;
  background: #F4F4F8; color: #1B1E33; box-shadow: 0 8px 28px #00000059;
  font: 14px/19px Inter_400Regular, system-ui, sans-serif`;

/**
 * Draws pushes and due reminders as a banner over the preview. The permission starts as granted;
 * `?notifications=undetermined` or `?notifications=denied` in the address selects another state.
 */
export class BrowserNotifications extends MemoryNotifications {
  constructor() {
    super();
    const permission = new URLSearchParams(window.location.search).get('notifications');
    if (permission === 'undetermined' || permission === 'denied') this.permission = permission;
    setInterval(() => this.displayDueReminders(), SECOND_MS);
  }

  override async openSystemSettings(): Promise<void> {
    if (window.confirm('System settings: allow notifications from Cavalletto?')) {
      await super.openSystemSettings();
    }
    // react-native-web reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  override displayNotification(notification: DisplayedNotification): void {
    const title = document.createElement('div');
    title.textContent = notification.title;
    title.style.fontFamily = 'Inter_600SemiBold';

    const banner = document.createElement('aside');
    banner.id = BANNER_ID;
    banner.style.cssText = BANNER_STYLE;
    banner.append(title, notification.body);
    banner.addEventListener('click', () => {
      banner.remove();
      this.openNotification(notification);
    });

    document.getElementById(BANNER_ID)?.remove();
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  private displayDueReminders(): void {
    const dueReminders = remove(this.reminders, ({ firesAt }) => firesAt <= Date.now());
    for (const reminder of dueReminders) this.displayNotification(reminder);
  }
}
