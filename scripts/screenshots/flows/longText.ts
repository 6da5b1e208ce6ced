import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/?scenario=long-names',
  states: {
    'long-text-library': ({ app }) => app.getButton(/^Starfall Circuit/),
    'long-text-delete': async ({ app }) => {
      await app.swipeRow(app.getButton(/^Starfall Circuit/));
      await app.pressButton('Delete');
      return app.getControl('dialog', /^Delete/);
    },
    'long-text-player': async ({ app, player }) => {
      await app.closeModal('Cancel');
      await app.pressButton(/^Starfall Circuit/);
      await player.waitUntilReady();
      return app.getButton('Play');
    },
    'long-text-sections': async ({ app }) => {
      await app.pressButton(/^Sections/);
      return app.getControl('dialog', 'Sections');
    },
    'long-text-metronome': async ({ app }) => {
      await app.closeModal();
      await app.pressButton(/^Set BPM/);
      return app.getControl('dialog', 'Metronome');
    },
    'long-text-takes': async ({ app }) => {
      await app.closeModal();
      await app.pressButton(/^Takes/);
      return app.getControl('img', /^Timing of/);
    },
    'long-text-review': async ({ app }) => {
      await app
        .getButton(/^The “impossible”/)
        .first()
        .tap();
      return app.getButton('Take options');
    },
  },
});
