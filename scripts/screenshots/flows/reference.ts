import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/videos/judged/reference?scenario=example-library',
  states: {
    'reference-editor': async ({ app }) => {
      await app.getControl('slider', 'Selected note').tap();
      return app.getText(/^Note \d\d of/);
    },
    'reference-remove-all': async ({ app }) => {
      await app.pressButton('Remove all notes');
      return app.getControl('dialog', /^Remove/);
    },
    'reference-empty': async ({ app }) => {
      await app.closeModal('Remove all');
      return app.getText('No reference notes');
    },
  },
});
