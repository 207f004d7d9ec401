const { TestEnvironment } = require('jest-environment-node');

module.exports = class extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // Native addons check typed arrays with `instanceof`, so tests must use Node's own classes.
    Object.assign(this.global, { ArrayBuffer, Float32Array });
    // A test's own `process.env` is a copy, and setting TZ there moves no clock.
    this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
  }
};
