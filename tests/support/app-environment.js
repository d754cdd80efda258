const { fork } = require('node:child_process');
const { once } = require('node:events');
const { Agent } = require('node:http');
const path = require('node:path');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const NodeXmlHttpRequest = require('xhr2');

const BACKEND_PATH = path.join(__dirname, '../../dev/backend/serve.mjs');

// With keep-alive, the Firestore emulator resets reused connections.
NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

/** Gives each test file Node's HTTP clients and, unless TAMA_CONSOLE_URL names one, its own backend. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = new Set();

  async setup() {
    await super.setup();
    let consoleUrl = process.env.TAMA_CONSOLE_URL;
    if (!consoleUrl) {
      this.backendProcess = fork(BACKEND_PATH, { execArgv: [] });
      [consoleUrl] = await once(this.backendProcess, 'message');
    }
    this.global.testHost = { consoleUrl, fetch, NodeXmlHttpRequest };

    // Firestore's WebChannel leaves 45 s timers behind, which would keep the worker alive.
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.add(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    this.backendProcess?.kill();
    await super.teardown();
  }
};
