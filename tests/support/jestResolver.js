const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const BUILD_OVERRIDES = [
  // Firestore's React Native build needs XMLHttpRequest. Its browser build speaks the same
  // WebChannel protocol through fetch; its Node build uses gRPC, whose streams the emulator corrupts.
  { pattern: /^@?firebase\/firestore/, condition: 'browser' },
  // The fixtures run server-side code.
  { pattern: /^(firebase-admin|uuid$)/, condition: 'node' },
];

module.exports = (request, options) => {
  const override = BUILD_OVERRIDES.find(({ pattern }) => pattern.test(request));
  if (!override) return resolveWithWorklets(request, options);
  const conditions = [override.condition, 'require', 'default'];
  return options.defaultResolver(request, { ...options, conditions });
};
