import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeDateTimePicker } from './components/ui/form/NativeDateTimePicker';
import { NativeOptionPicker } from './components/ui/form/NativeOptionPicker';
import { phoneFiles } from './services/device/files';
import { createNetworkMonitor } from './services/device/networkMonitor';
import type { DeviceServices } from './services/types';

/** Returns the adapters of iOS and Android. */
export function createPhoneServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    networkMonitor: createNetworkMonitor(),
    files: phoneFiles,
    DateTimePicker: NativeDateTimePicker,
    OptionPicker: NativeOptionPicker,
  };
}
