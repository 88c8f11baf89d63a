const { join } = require('node:path');

const APPLICATION_ID = 'it.cavalletto.app';
const BRAND_COLOR = '#222C88';

/** Paths are absolute, because the Expo project in dev/ re-exports this configuration. */
function getAssetPath(fileName) {
  return join(__dirname, 'assets', fileName);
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
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // The offline cache holds grades and attendance.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('monochrome-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['it', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    '@react-native-community/datetimepicker',
  ],
};
