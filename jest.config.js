// A zone far from Europe/Rome exposes any use of the device's own.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'firebase/',
  '@firebase',
  'react-error-boundary',
  'standard-navigation',
  'p-map',
  'jose',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests/acceptance'],
    resolver: '<rootDir>/tests/support/jestResolver.js',
    testEnvironment: '<rootDir>/tests/support/jestEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/appSetup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      // These builds are CommonJS already, and large enough to dominate a cold run.
      '/node_modules/@firebase/(auth|firestore)/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The acceptance tests share the one database that the Functions emulator serves.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 90_000,
};
