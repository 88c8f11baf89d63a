import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneServices } from './src/phoneServices';
import { createOidcIdentityProvider } from './src/services/auth/oidcIdentityProvider';
import { readConfiguration } from './src/services/configuration';
import { registerBackgroundPushTask } from './src/services/device/push';
import { createBackend } from './src/services/firebase/backend';
import { createSecurePersistence } from './src/services/firebase/securePersistence';
import { applyPushToReminders } from './src/services/settings/reminders';
import type { Services } from './src/services/types';

const configuration = readConfiguration();
const deviceServices = createPhoneServices();

const services: Services = {
  ...deviceServices,
  academyName: configuration.academyName,
  backend: createBackend({
    options: configuration.firebase,
    persistence: createSecurePersistence(),
    storage: deviceServices.storage,
  }),
  identityProvider: createOidcIdentityProvider(configuration.oidc),
};

void registerBackgroundPushTask((payload) => applyPushToReminders(services, payload));
registerRootComponent(() => createElement(App, { services }));
