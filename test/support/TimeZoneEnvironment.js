const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = process.env.TZ;

/**
 * Lets a test change the time zone until it ends. A test sees only a copy of `process.env`, and
 * Node reloads the zone only when the real one is assigned.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
