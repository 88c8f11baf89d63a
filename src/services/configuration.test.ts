import { Platform } from 'react-native';
import { readConfiguration } from './configuration';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_ACADEMY_NAME: 'Accademia',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_OIDC_ISSUER: 'https://login.accademia.example',
    EXPO_PUBLIC_OIDC_IOS_CLIENT_ID: 'ios-client',
    EXPO_PUBLIC_OIDC_ANDROID_CLIENT_ID: 'android-client',
    EXPO_PUBLIC_OIDC_REDIRECT_URI: 'it.cavalletto.app:/oauthredirect',
  });
});

it('selects the client id of the platform', () => {
  expect(readConfiguration().oidc.clientId).toBe(`${Platform.OS}-client`);
});

it('names each missing setting', () => {
  Object.assign(process.env, { EXPO_PUBLIC_FIREBASE_API_KEY: '', EXPO_PUBLIC_OIDC_ISSUER: '' });

  expect(readConfiguration).toThrow(
    'Missing settings: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_OIDC_ISSUER.',
  );
});
