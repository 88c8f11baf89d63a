const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// These need their Node builds: the React Native build of Firestore needs XMLHttpRequest, and the
// others run the test's own server-side code.
const NODE_BUILD_PATTERN = /^(@?firebase\/(firestore|util)|firebase-admin|uuid$)/;

module.exports = (request, options) =>
  NODE_BUILD_PATTERN.test(request)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveWithWorklets(request, options);
