import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/videos/judged?scenario=example-library,frozen-timers',
  states: {
    'player-paused': async ({ app, player }) => {
      await player.waitUntilReady();
      await player.seekToSecond(24);
      return app.getButton('Play');
    },
    'player-volume': async ({ app }) => {
      await app.pressButton('Volume');
      return app.getControl('dialog', 'Volume');
    },
    'player-latency-profiles': async ({ app }) => {
      await app.pressButton(/^Listening on/);
      return app.getControl('dialog', 'Listening on');
    },
    'player-menu': async ({ app, capturer }) => {
      await app.closeModal();
      await capturer.setOrientation('landscape');
      await app.pressButton('More');
      return app.getControl('dialog', 'More');
    },
    'player-mirrored': async ({ app }) => {
      await app.closeModal();
      await app.getControl('switch', 'Mirror').tap();
      return app.page.getByRole('switch', { name: 'Mirror', checked: true });
    },
    'player-playing': async ({ app }) => {
      await app.getControl('switch', 'Mirror').tap();
      await app.pressButton('Play');
      return app.getButton('Pause');
    },
    'player-countdown': async ({ app }) => {
      await app.pressButton('Pause');
      await app.pressButton('Record');
      return app.getText(/^Recording from/);
    },
    'player-invalid-loop': async ({ app, player }) => {
      await app.pressButton('Cancel recording');
      await player.seekToSecond(22);
      await app.pressButton('Set B');
      return app.getText(/^A loop needs/);
    },
  },
});

defineFlow({
  url: '/',
  states: {
    'player-portrait-video': async ({ app, player }) => {
      await app.pickFile('Import', 'Portrait game.mp4');
      await player.waitUntilReady();
      return app.getButton('Play');
    },
    'player-collapsed': async ({ app }) => {
      await app.pressButton('Hide controls');
      return app.getButton('Show controls');
    },
  },
});

defineFlow({
  url: '/',
  states: {
    'player-first-use': async ({ app }) => {
      await app.pressButton('Try the sample song');
      await app.getButton(/^Set BPM, /).waitFor();
      return app.getButton('Hide tips');
    },
  },
});

defineFlow({
  url: '/videos/deleted',
  states: {
    'player-not-found': ({ app }) => app.getText('Video not found'),
  },
});
