import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/sounds',
  states: {
    'sounds-tap': ({ app }) => app.getButton('Tick, Change'),
    'sounds-hold': async ({ app }) => {
      await app.getControl('tab', 'Hold').tap();
      return app.getButton('Shimmer, Change');
    },
    'sounds-flick': async ({ app }) => {
      await app.getControl('tab', 'Flick').tap();
      return app.getButton('Whoosh, Change');
    },
    'sounds-reset': async ({ app }) => {
      await app.pressButton('Reset');
      return app.getControl('dialog', 'Reset flick notes?');
    },
    'sounds-picker': async ({ app }) => {
      await app.closeModal('Cancel');
      await app.pressButton('Whoosh, Change');
      return app.getControl('dialog', 'Flick sound');
    },
    'sounds-add-menu': async ({ app }) => {
      await app.pressButton('Add sound');
      return app.getControl('dialog', 'Add sound from');
    },
    'sounds-custom': async ({ app }) => {
      await app.pickFile('Files', 'Chime.wav');
      return app.getControl('radio', /^Chime/);
    },
    'sounds-custom-menu': async ({ app }) => {
      await app.pressButton('Options for Chime');
      return app.getControl('dialog', 'Chime');
    },
    'sounds-rename': async ({ app }) => {
      await app.pressButton('Rename');
      return app.getControl('dialog', 'Rename sound');
    },
    'sounds-delete': async ({ app }) => {
      await app.pressButton('Cancel');
      await app.pressButton('Options for Chime');
      await app.pressButton('Delete');
      return app.getControl('dialog', 'Delete “Chime”?');
    },
    'sounds-long-name': async ({ app }) => {
      await app.pressButton('Cancel');
      await app.pressButton('Options for Chime');
      await app.pressButton('Rename');
      await app.submitText(
        'Critical hit 判定音 from the anniversary update, trimmed and normalized',
      );
      await app.getControl('textbox').waitFor({ state: 'detached' });
      return app.getControl('radio', /^Critical hit/);
    },
  },
});

defineFlow({
  url: '/sounds?scenario=music-denied',
  states: {
    'sounds-denied': async ({ app }) => {
      await app.pressButton('Tick, Change');
      await app.pressButton('Add sound');
      await app.pressButton('Music library');
      return app.getText('No access to your music');
    },
    'sounds-unreadable': async ({ app }) => {
      await app.pickFile('Choose a file', 'Not audio.wav');
      return app.getText('This sound can’t be read');
    },
    'sounds-silent': async ({ app }) => {
      await app.pickFile('Choose a file', 'Silence.wav');
      return app.getText('This sound is silent');
    },
    'sounds-too-long': async ({ app }) => {
      await app.pickFile('Choose a file', 'Too long.wav');
      return app.getText('This track is too long');
    },
  },
});

defineFlow({
  url: '/sounds?scenario=protected-track',
  states: {
    'sounds-protected': async ({ app }) => {
      await app.pressButton('Tick, Change');
      await app.pressButton('Add sound');
      await app.pressButton('Music library');
      return app.getText('This track is copy-protected');
    },
  },
});

defineFlow({
  url: '/settings?scenario=queries-pending',
  states: {
    'sounds-loading': async ({ app }) => {
      await app.pressButton('Sounds & Visuals');
      await app.pressButton('Tick, Change');
      return app.getText('Loading your sounds…');
    },
    'sounds-adding': async ({ app }) => {
      await app.pressButton('Add sound');
      await app.pickFile('Files', 'Chime.wav');
      return app.getButton('Adding…');
    },
  },
});

defineFlow({
  url: '/settings?scenario=queries-fail',
  states: {
    'sounds-error': async ({ app }) => {
      await app.pressButton('Sounds & Visuals');
      await app.pressButton('Tick, Change');
      return app.getButton('Couldn’t load your sounds. Try again');
    },
    'sounds-save-failed': async ({ app }) => {
      await app.pressButton('Add sound');
      await app.pickFile('Files', 'Chime.wav');
      return app.getText('This sound wasn’t saved');
    },
  },
});
