const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const canvasKit = require('canvaskit-wasm/bin/full/canvaskit')();

/** React Native's test environment, with the CanvasKit that Skia's Jest mock draws on. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
  }
};
