import { formatDate } from '@cavalletto/domain/common/formatDate';
import type { DeviceCalendar } from '../../src/services/device/calendar';
import type { NetworkMonitor } from '../../src/services/device/networkMonitor';
import type { KeyValueStorage } from '../../src/services/device/storage';
import type { DeviceServices } from '../../src/services/types';
import { browserFiles } from './browserFiles';
import { BrowserNotifications } from './BrowserNotifications';
import { BrowserDateTimePicker, BrowserOptionPicker } from './BrowserPickers';
import { createFakePushReceiver } from './fakePushReceiver';

/** `sessionStorage` belongs to one tab, so two tabs can hold two accounts. */
const tabStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(sessionStorage.removeItem(key)),
};

const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

/** A dialog stands in for the system's event editor. */
const browserCalendar: DeviceCalendar = {
  addEntry({ title, location, startsAt }) {
    const date = formatDate(startsAt, 'shortDateTime', 'en');
    const isSaved = window.confirm(`New calendar event\n${title}\n${date} · ${location}`);
    return Promise.resolve(isSaved ? 'saved' : 'closed');
  },
};

/** Returns the browser preview's stand-ins for the phone's adapters. */
export function createBrowserServices(standInsUrl: string): DeviceServices {
  const notifications = new BrowserNotifications();
  return {
    storage: tabStorage,
    networkMonitor: browserNetworkMonitor,
    files: browserFiles,
    calendar: browserCalendar,
    notifications,
    pushGateway: createFakePushReceiver(standInsUrl, tabStorage, (notification) =>
      notifications.displayNotification(notification),
    ),
    DateTimePicker: BrowserDateTimePicker,
    OptionPicker: BrowserOptionPicker,
  };
}
