import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/?scenario=frozen-timers,database-slow',
  states: {
    'startup-loading': ({ app }) => app.getControl('progressbar', 'Opening your library'),
  },
});

defineFlow({
  url: '/?scenario=database-unreadable',
  expectedLogPattern: /file is not a database/,
  states: {
    'startup-unreadable': ({ app }) => app.getText('Your library won’t open'),
  },
});

defineFlow({
  url: '/?scenario=database-newer',
  states: {
    'startup-newer-version': ({ app }) => app.getText('Update the app'),
  },
});

defineFlow({
  url: '/?scenario=player-crash',
  expectedLogPattern: /player-crash scenario/,
  states: {
    'player-crash': async ({ app }) => {
      await app.pressButton('Try the sample song');
      return app.getText('This screen stopped working');
    },
  },
});

defineFlow({
  url: '/?scenario=example-library,video-files-missing',
  expectedLogPattern: /status of 404/,
  states: {
    'library-file-missing': ({ app }) => app.getText('Video file missing'),
    'player-file-missing': async ({ app }) => {
      await app.pressButton(/^Starfall Circuit/);
      return app.getText('The video file is missing');
    },
    'review-file-missing': async ({ app }) => {
      await app.pressButton('Open Takes');
      await app.pressButton(/^Take 7/);
      return app.getText(/^The video file is missing or/);
    },
    'reference-file-missing': async ({ app }) => {
      await app.pressButton('Against reference');
      return app.getText(/You can still edit its notes/);
    },
  },
});

const PATHS_BY_SCREEN = {
  library: '/',
  player: '/videos/1',
  takes: '/videos/1/takes',
  review: '/takes/1',
  reference: '/videos/1/reference',
};

for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
  defineFlow({
    url: `${path}?scenario=queries-pending`,
    states: { [`${screenName}-loading`]: ({ app }) => app.getControl('progressbar', /^Loading/) },
  });
  defineFlow({
    url: `${path}?scenario=queries-fail`,
    states: { [`${screenName}-load-error`]: ({ app }) => app.getText(/^Couldn’t load/) },
  });
}
