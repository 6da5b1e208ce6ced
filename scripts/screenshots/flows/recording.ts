import { listSampleSongTaps } from '../../../test/support/browser/listSampleSongTaps';
import type { TimedTap } from '../../../test/support/browser/PadDriver';
import { SeededRandom } from '../../SeededRandom';
import { defineFlow } from '../defineFlow';

/** Plays the stream until `endMs`, slightly early and with normal timing error. */
function simulateStreamTaps(endMs: number): TimedTap[] {
  const random = new SeededRandom(1);
  return listSampleSongTaps(22_000, endMs).map((tap) => ({
    ...tap,
    videoTimeMs: tap.videoTimeMs + random.sampleNormal(-7, 10),
  }));
}

const STREAM_TAPS = simulateStreamTaps(29_000);

defineFlow({
  url: '/videos/unjudged?scenario=example-library',
  states: {
    'result-grid': async ({ app, player }) => {
      await player.recordPass(simulateStreamTaps(25_000));
      return app.getText('Take saved');
    },
  },
});

defineFlow({
  url: '/videos/judged?scenario=example-library',
  states: {
    'result-missed-notes': async ({ app, player }) => {
      await player.recordPass(STREAM_TAPS.toSpliced(40, 2));
      return app.getText(/from a full combo$/);
    },
    'result-full-combo': async ({ app, player }) => {
      await app.closeModal('Close result');
      await player.recordPass(STREAM_TAPS);
      return app.getText('Full combo at 75%');
    },
    recording: async ({ app, pad, player }) => {
      await app.closeModal('Close result');
      await player.startRecording();
      await pad.playTaps(STREAM_TAPS.slice(0, 8));
      await pad.pressFingers([{ x: 0.2, y: 0.8 }]);
      return app.getButton('Stop recording');
    },
  },
});

defineFlow({
  url: '/?scenario=take-save-fails',
  states: {
    'recording-save-failed': async ({ app, player }) => {
      await app.pressButton('Try the sample song');
      await player.recordTaps([{ videoTimeMs: 500, x: 0.5, y: 0.5 }]);
      return app.getText('Your take isn’t saved yet');
    },
    'recording-give-up': async ({ app }) => {
      await app.pressButton('Don’t save');
      return app.getControl('dialog', 'Give up on this take?');
    },
  },
});

defineFlow({
  url: '/videos/unplayed?scenario=example-library,frozen-timers',
  states: {
    'recording-no-taps': async ({ app, player, observer }) => {
      // A recording that starts during playback has no countdown, which would be frozen.
      await app.pressButton('Play');
      await player.startRecording();
      await observer.waitForVideoTime(5000);
      await app.pressButton('Stop recording');
      return app.getText(/^No taps, so no take/);
    },
  },
});
