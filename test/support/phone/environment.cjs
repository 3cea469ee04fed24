const { Agent } = require('node:http');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const XMLHttpRequest = require('xhr2');

const { connectBackend } = require('../backend.js');
const mailbox = require('../mailbox.js');
const { fillRateLimit } = require('../rateLimits.js');

// Loaded outside the test's module registry, which resolves packages as React Native does.
const nodeModules = { backend: connectBackend(), fillRateLimit, mailbox };

// No keep-alive: an emulator closes an idle socket that a busy test process may then reuse.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

function fetchWithoutKeepAlive(resource, options) {
  const request = new Request(resource, options);
  request.headers.set('connection', 'close');
  return fetch(request);
}

/** Lets the real Firebase SDK reach the emulators from a jest-expo test. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeModules = nodeModules;
    // The Admin SDK recognizes only its own realm's Date.
    this.global.Date = class extends Date {};
    // jest-expo replaces these with stubs, and setup.js restores them.
    this.global.nodeNetworkGlobals = {
      fetch: fetchWithoutKeepAlive,
      Headers,
      Request,
      Response,
      TextDecoder,
      XMLHttpRequest,
    };

    // The SDK leaves long timers pending, which would keep Jest from exiting.
    this.timers = [];
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...timerArgs) => {
        this.timers.push(globalThis[name](...timerArgs));
        return this.timers.at(-1);
      };
    }
  }

  teardown() {
    this.timers.forEach(clearTimeout);
    return super.teardown();
  }
};
