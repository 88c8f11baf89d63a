import type { FirebaseOptions } from 'firebase/app';
import { Platform } from 'react-native';
import type { OidcSettings } from './auth/oidcIdentityProvider';

export interface Configuration {
  academyName: string;
  firebase: FirebaseOptions;
  oidc: OidcSettings;
}

function requireSettings<Name extends string>(
  settings: Record<Name, string | undefined>,
): Record<Name, string> {
  const missingNames = Object.entries(settings)
    .filter(([, value]) => !value)
    .map(([name]) => `EXPO_PUBLIC_${name}`);
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See .env.example.`);
  }
  return settings as Record<Name, string>;
}

/** Reads the build's settings. Expo inlines only literal `process.env.EXPO_PUBLIC_...` reads. */
export function readConfiguration(): Configuration {
  const settings = requireSettings({
    ACADEMY_NAME: process.env.EXPO_PUBLIC_ACADEMY_NAME,
    FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    OIDC_ISSUER: process.env.EXPO_PUBLIC_OIDC_ISSUER,
    OIDC_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_OIDC_IOS_CLIENT_ID,
    OIDC_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_OIDC_ANDROID_CLIENT_ID,
    OIDC_REDIRECT_URI: process.env.EXPO_PUBLIC_OIDC_REDIRECT_URI,
  });
  return {
    academyName: settings.ACADEMY_NAME,
    firebase: { apiKey: settings.FIREBASE_API_KEY, projectId: settings.FIREBASE_PROJECT_ID },
    oidc: {
      issuer: settings.OIDC_ISSUER,
      clientId:
        Platform.OS === 'ios' ? settings.OIDC_IOS_CLIENT_ID : settings.OIDC_ANDROID_CLIENT_ID,
      redirectUri: settings.OIDC_REDIRECT_URI,
    },
  };
}
