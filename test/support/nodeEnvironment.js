const { TestEnvironment } = require('jest-environment-node');

/** Native addons check typed arrays with `instanceof`, so tests must use Node's own classes. */
module.exports = class extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, { ArrayBuffer, Float32Array });
  }
};
