const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timeoutIds = [];

  constructor(...args) {
    super(...args);
    // The Expo preset replaces `fetch` with one that needs a native module.
    this.global.nodeFetch = fetch;
    this.global.setTimeout = (...timeoutArgs) => {
      const timeout = setTimeout(...timeoutArgs);
      this.timeoutIds.push(Number(timeout));
      return timeout;
    };
  }

  /** The Firebase SDK and the query cache leave timeouts that keep a finished test file in memory. */
  async teardown() {
    for (const timeoutId of this.timeoutIds) clearTimeout(timeoutId);
    await super.teardown();
  }
};
