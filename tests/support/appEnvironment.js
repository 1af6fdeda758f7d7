const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** React Native's Jest environment, able to run both Firebase SDKs against the emulators. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  // Firestore's React Native build needs XMLHttpRequest, so `node` selects its Node build.
  customExportConditions = ['node', 'require', 'react-native'];
  timers = [];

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
    this.recordTimers('setTimeout');
    this.recordTimers('setInterval');
  }

  recordTimers(name) {
    const startTimer = this.global[name];
    this.global[name] = (...args) => {
      const timer = startTimer(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    // Cache and token timers run for minutes, and would keep the process alive.
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
