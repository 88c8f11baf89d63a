import type { NetworkMonitor } from '../../src/services/device/networkMonitor';
import type { KeyValueStorage } from '../../src/services/device/storage';
import type { DeviceServices } from '../../src/services/types';
import { browserFiles } from './browserFiles';
import { BrowserDateTimePicker, BrowserOptionPicker } from './BrowserPickers';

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

/** Returns the browser preview's stand-ins for the phone's adapters. */
export function createBrowserServices(): DeviceServices {
  return {
    storage: tabStorage,
    networkMonitor: browserNetworkMonitor,
    files: browserFiles,
    DateTimePicker: BrowserDateTimePicker,
    OptionPicker: BrowserOptionPicker,
  };
}
