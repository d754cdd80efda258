const { Agent } = require('node:http');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXmlHttpRequest = require('xhr2');

// With keep-alive, the Firestore emulator resets reused connections.
NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

/** Gives each test file Node's HTTP clients. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = new Set();

  async setup() {
    await super.setup();
    this.global.testHost = { fetch, NodeXmlHttpRequest };

    // Firestore's WebChannel leaves 45 s timers behind, which would keep the worker alive.
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.add(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
