import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/',
  states: {
    'library-empty': ({ app }) => app.getButton('Try the sample song'),
  },
});

defineFlow({
  url: '/?scenario=example-library',
  states: {
    'library-list': ({ app }) => app.getButton(/^Starfall Circuit/),
    'library-swiped-row': async ({ app }) => {
      await app.swipeRow(app.getButton(/^First clear/));
      return app.getButton('Rename');
    },
    'library-rename': async ({ app }) => {
      await app.pressButton('Rename');
      return app.getControl('dialog', 'Rename video');
    },
    'library-rename-invalid': async ({ app }) => {
      await app.submitText('  ');
      return app.getText('Type a name.');
    },
    'library-rename-discard': async ({ app }) => {
      await app.page.keyboard.press('Escape');
      return app.getControl('dialog', 'Discard what you typed?');
    },
    'library-delete': async ({ app }) => {
      await app.closeModal('Discard');
      await app.swipeRow(app.getButton(/^First clear/));
      await app.pressButton('Delete');
      return app.getControl('dialog', /^Delete/);
    },
    'library-no-results': async ({ app }) => {
      await app.closeModal('Cancel');
      await app.getControl('searchbox').fill('moonlight');
      return app.getText('No videos found');
    },
  },
});

defineFlow({
  url: '/?scenario=example-library,eea-region,ad-loaded',
  states: {
    'library-ad-consent': ({ app }) => app.getText('Your choice about ads'),
    'library-ad-loaded': async ({ app }) => {
      await app.closeModal('Don’t personalize');
      return app.getControl('group', 'Advertisement');
    },
  },
});
