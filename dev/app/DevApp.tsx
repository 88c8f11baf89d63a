import Constants from 'expo-constants';
import { browserSessionPersistence } from 'firebase/auth';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { createSecurePersistence } from '../../src/services/firebase/securePersistence';
import type { Services } from '../../src/services/types';
import { ports } from '../ports';
import { AccountChooser, createChooserIdentityProvider } from './AccountChooser';
import { createBrowserServices } from './browserServices';
import { createDevPhoneServices } from './devPhoneServices';
import { createEmulatorBackend } from './emulatorBackend';

const isBrowser = Platform.OS === 'web';
const host = isBrowser
  ? window.location.hostname
  : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const standInsUrl = `http://${host}:${ports.standIns}`;
const deviceServices = isBrowser
  ? createBrowserServices(standInsUrl)
  : createDevPhoneServices(standInsUrl);

const services: Services = {
  ...deviceServices,
  academyName: 'Accademia di Belle Arti',
  backend: createEmulatorBackend(host, {
    persistence: isBrowser ? browserSessionPersistence : createSecurePersistence(),
    storage: deviceServices.storage,
  }),
  identityProvider: createChooserIdentityProvider(standInsUrl),
};

export function DevApp(): ReactNode {
  return (
    <>
      <App services={services} />
      <AccountChooser />
    </>
  );
}
