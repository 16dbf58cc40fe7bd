const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

// A test sees only a copy of process.env, and Date follows the real one.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }
};
