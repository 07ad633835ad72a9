const { testEnvironment } = require('@react-native/jest-preset');

// eslint-disable-next-line import/no-dynamic-require -- the preset names it by path
const ReactNativeEnvironment = require(testEnvironment);

/** Tests get a copy of process.env, so only their environment can really change the time zone. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => { process.env.TZ = zone; };
  }
};
