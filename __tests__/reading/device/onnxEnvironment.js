const {TestEnvironment} = require('jest-environment-node');

/** onnxruntime-node returns arrays of Node's realm, and checks them with instanceof. */
module.exports = class OnnxEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.Float32Array = Float32Array;
  }
};
