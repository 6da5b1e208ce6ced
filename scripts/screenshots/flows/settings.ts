import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/settings',
  states: {
    settings: ({ app }) => app.getControl('heading', 'Settings'),
    'settings-default-bpm': async ({ app }) => {
      await app.pressButton(/^Default BPM/);
      return app.getControl('dialog', 'Default BPM');
    },
    'settings-privacy': async ({ app }) => {
      await app.closeModal('Cancel');
      await app.pressButton('Privacy and ads');
      return app.getControl('dialog', 'Privacy and ads');
    },
    'settings-credits': async ({ app }) => {
      await app.closeModal();
      await app.pressButton('Sound credits');
      return app.getControl('dialog', 'Sound credits');
    },
    'settings-pink-theme': async ({ app }) => {
      await app.closeModal();
      await app.getControl('radio', 'Pink').tap();
      return app.page.getByRole('radio', { name: 'Pink', checked: true });
    },
  },
});

defineFlow({
  url: '/more-apps',
  states: {
    'more-apps-empty': ({ app }) => app.getText('No other apps yet'),
  },
});

defineFlow({
  url: '/more-apps?scenario=offline',
  states: {
    'more-apps-offline': ({ app }) => app.getText('Not available offline'),
  },
});

defineFlow({
  url: '/more-apps?scenario=promoted-apps,offline,frozen-timers',
  states: {
    'more-apps-list': ({ app }) => app.getControl('link', /^Example App,/),
    'more-apps-list-offline': async ({ app }) => {
      await app.getControl('link', /^Example App,/).tap();
      return app.getText('Not available offline');
    },
  },
});

defineFlow({
  url: '/licenses',
  states: {
    licenses: ({ app }) => app.getButton(/^AndroidX Media3/),
    'licenses-text': async ({ app }) => {
      await app.pressButton(/^AndroidX Media3/);
      return app.getControl('dialog', 'AndroidX Media3');
    },
  },
});
