const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds `global.setSystemTimeZone(name)`, which changes the zone of Date and Intl. A test cannot
 * assign TZ itself, because Jest gives it a copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setSystemTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
