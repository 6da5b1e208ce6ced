import { listSampleSongTaps } from '../../../test/support/browser/listSampleSongTaps';
import { defineFlow } from '../defineFlow';

const STREAM_TAPS = listSampleSongTaps(22_000, 29_000, -6);

defineFlow({
  url: '/videos/unjudged?scenario=example-library',
  states: {
    'result-grid': async ({ app, player }) => {
      await player.recordPass(listSampleSongTaps(22_000, 25_000, -12));
      return app.getText('Take saved');
    },
    'recording-no-taps': async ({ app, player }) => {
      await app.closeModal('Close result');
      await player.recordPass([]);
      return app.getText(/^No taps, so no take/);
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
