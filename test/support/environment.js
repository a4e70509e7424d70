const { testEnvironment } = require('@react-native/jest-preset/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = 'Europe/Berlin';

// Tests receive a copy of process.env, so only the environment can change the zone of Date.
function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** React Native's environment, plus a global `setTimeZone` that lasts for one test. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
