const { isArrayBuffer, isFloat32Array } = require('node:util/types');

const { TestEnvironment } = require('jest-environment-node');

module.exports = class extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // node-web-audio-api checks buffers with `instanceof`, and some come from outside the sandbox.
    // Injecting Node's own classes would also work, but makes sample loops four times slower.
    const { ArrayBuffer, Float32Array } = this.global;
    Object.defineProperty(ArrayBuffer, Symbol.hasInstance, { value: isArrayBuffer });
    Object.defineProperty(Float32Array, Symbol.hasInstance, { value: isFloat32Array });
    // A test's own `process.env` is a copy, and setting TZ there moves no clock.
    this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
  }
};
