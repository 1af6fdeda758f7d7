const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** React Native's Jest environment, able to run both Firebase SDKs against the emulators. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  // Firestore's React Native build needs XMLHttpRequest, so `node` selects its Node build.
  customExportConditions = ['node', 'require', 'react-native'];

  async setup() {
    await super.setup();
    // jest-expo replaces these, and restoreNodeGlobals.ts puts them back.
    this.global.nodeNetworkGlobals = {
      fetch,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
    };
  }
};
