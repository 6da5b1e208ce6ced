const { TestEnvironment } = require('jest-environment-node');

/** Adds node-web-audio-api's OfflineAudioContext, an ES module that Jest's sandbox cannot load. */
module.exports = class WebAudioEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    const { OfflineAudioContext } = await import('node-web-audio-api');
    this.global.OfflineAudioContext = OfflineAudioContext;
    // The library checks its arguments with `instanceof` in the outer realm.
    this.global.Float32Array = Float32Array;
  }
};
