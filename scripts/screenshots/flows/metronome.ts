import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/videos/unjudged?scenario=example-library',
  states: {
    'metronome-detected': async ({ app }) => {
      await app.pressButton(/^Set BPM/);
      return app.getText('BPM, lined up with the song');
    },
    'metronome-type-bpm': async ({ app }) => {
      await app.pressButton(/^Type BPM/);
      return app.getControl('textbox', 'BPM');
    },
    'metronome-invalid-bpm': async ({ app }) => {
      await app.submitText('999');
      return app.getText(/^Enter a BPM/);
    },
    'metronome-not-aligned': async ({ app }) => {
      await app.submitText('137.5');
      return app.getText('BPM, not lined up with the song');
    },
    'metronome-confident-estimate': async ({ app }) => {
      await app.pressButton('Detect');
      return app.getText('Found 150 BPM');
    },
  },
});

defineFlow({
  url: '/',
  states: {
    'metronome-no-beat': async ({ app }) => {
      await app.pickFile('Import', 'Practice run.mp4');
      await app.pressButton('Set BPM');
      return app.getText(/^No beat found/);
    },
  },
});

defineFlow({
  url: '/',
  states: {
    'metronome-unsure-estimate': async ({ app }) => {
      await app.pickFile('Import', 'Tempo change.mp4');
      await app.pressButton('Set BPM');
      return app.getText(/^This might be/);
    },
    'metronome-audition': async ({ app }) => {
      await app.pressButton('Try it with clicks');
      return app.getButton('Shift half a beat');
    },
  },
});
