const { existsSync } = require('node:fs');
const { join } = require('node:path');

const APPLICATION_ID = 'it.cavalletto.app';
const BRAND_COLOR = '#222C88';

/** Android gets no push token without this file of the academy's Firebase project. */
const GOOGLE_SERVICES_PATH = join(__dirname, 'google-services.json');

const CALENDAR_DESCRIPTIONS = {
  en: 'Cavalletto adds an exam to your calendar when you ask it to.',
  it: 'Cavalletto aggiunge un esame al tuo calendario quando lo chiedi tu.',
};

/** Libraries and the Expo template add these. The system's event editor and file picker need none. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

/** Paths are absolute, because the Expo project in dev/ re-exports this configuration. */
function getAssetPath(fileName) {
  return join(__dirname, 'assets', fileName);
}

function buildLocalizedStrings(locale) {
  return {
    ios: {
      NSCalendarsUsageDescription: CALENDAR_DESCRIPTIONS[locale],
      NSCalendarsWriteOnlyAccessUsageDescription: CALENDAR_DESCRIPTIONS[locale],
    },
  };
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Cavalletto',
  slug: 'cavalletto',
  version: '1.0.0',
  scheme: ['cavalletto', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  locales: { en: buildLocalizedStrings('en'), it: buildLocalizedStrings('it') },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only on the local network, where a development build finds its server.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // The offline cache holds grades and attendance.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    googleServicesFile: existsSync(GOOGLE_SERVICES_PATH) ? GOOGLE_SERVICES_PATH : undefined,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('monochrome-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: CALENDAR_DESCRIPTIONS.en,
        writeOnlyCalendarPermission: CALENDAR_DESCRIPTIONS.en,
        remindersPermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['it', 'en'] }],
    [
      'expo-notifications',
      {
        icon: getAssetPath('notification-icon.png'),
        color: BRAND_COLOR,
        defaultChannel: 'notices',
        enableBackgroundRemoteNotifications: true,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    '@react-native-community/datetimepicker',
  ],
};
