const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Expo replaces the globals for HTTP with native ones. Node's own are kept aside, to reach the real server with. */
module.exports = class extends ReactNativeEnvironment {
  constructor(...options) {
    super(...options);
    this.global.nodeGlobals = { fetch, FormData, Blob };
  }
};
