import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeDateTimePicker } from './components/ui/form/NativeDateTimePicker';
import { NativeOptionPicker } from './components/ui/form/NativeOptionPicker';
import { phoneCalendar } from './services/device/calendar';
import { phoneFiles } from './services/device/files';
import { createNetworkMonitor } from './services/device/networkMonitor';
import { phoneNotifications } from './services/device/notifications';
import { phonePushReceiver } from './services/device/push';
import type { DeviceServices } from './services/types';

/** Returns the adapters of iOS and Android. */
export function createPhoneServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    networkMonitor: createNetworkMonitor(),
    files: phoneFiles,
    calendar: phoneCalendar,
    notifications: phoneNotifications,
    pushGateway: phonePushReceiver,
    DateTimePicker: NativeDateTimePicker,
    OptionPicker: NativeOptionPicker,
  };
}
