import type { ComponentType } from 'react';
import type { IdentityProvider } from './auth/identityProvider';
import type { DeviceCalendar } from './device/calendar';
import type { DateTimePickerProps, OptionPickerProps } from './device/pickers';
import type { DeviceFiles } from './device/files';
import type { NetworkMonitor } from './device/networkMonitor';
import type { KeyValueStorage } from './device/storage';
import type { Backend } from './firebase/backend';
import type { DeviceNotifications, PushReceiver } from './settings/notificationAdapters';

/** What the app needs from the device. */
export interface DeviceServices {
  /** Holds the offline cache and the settings; never a sign-in token. */
  storage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  files: DeviceFiles;
  calendar: DeviceCalendar;
  notifications: DeviceNotifications;
  pushGateway: PushReceiver;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  OptionPicker: ComponentType<OptionPickerProps>;
}

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface Services extends DeviceServices {
  academyName: string;
  backend: Backend;
  identityProvider: IdentityProvider;
}
