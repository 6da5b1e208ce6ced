import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/',
  states: {
    'import-unreadable': async ({ app }) => {
      await app.pickFile('Import', 'Not a video.mp4');
      return app.getText('Can’t read this video');
    },
    'import-too-short': async ({ app }) => {
      await app.pickFile('Choose another video', 'Too short.mp4');
      return app.getText('This video is too short');
    },
    'import-too-long': async ({ app }) => {
      await app.pickFile('Choose another video', 'Too long.mp4');
      return app.getText('This video is too long');
    },
    'import-picker-open': async ({ app }) => {
      await Promise.all([
        app.page.waitForEvent('filechooser'),
        app.pressButton('Choose another video'),
      ]);
      return app.getText('Getting your video');
    },
  },
});

defineFlow({
  url: '/?scenario=frozen-timers,slow-import',
  states: {
    'import-progress': async ({ app }) => {
      await app.pressButton('Try the sample song');
      return app.getText(/^Making a thumbnail/);
    },
  },
});

defineFlow({
  url: '/?scenario=low-space',
  states: {
    'import-low-space': async ({ app }) => {
      await app.pressButton('Try the sample song');
      return app.getText('Not enough space');
    },
  },
});

defineFlow({
  url: '/?scenario=video-denied',
  states: {
    'import-denied': async ({ app }) => {
      await app.pressButton('Import');
      return app.getText('No access to your videos');
    },
  },
});
