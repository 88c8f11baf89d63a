import { scheduleNotificationAsync } from 'expo-notifications';
import { createPhoneServices } from '../../src/phoneServices';
import type { DeviceServices } from '../../src/services/types';
import { createFakePushReceiver } from './fakePushReceiver';

/** The phone's own adapters, with the fake gateway's pushes displayed as local notifications. */
export function createDevPhoneServices(standInsUrl: string): DeviceServices {
  const services = createPhoneServices();
  return {
    ...services,
    pushGateway: createFakePushReceiver(standInsUrl, services.storage, ({ deepLink, ...text }) =>
      scheduleNotificationAsync({ content: { ...text, data: { deepLink } }, trigger: null }),
    ),
  };
}
