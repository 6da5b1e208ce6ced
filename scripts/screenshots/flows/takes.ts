import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/videos/judged/takes?scenario=example-library',
  states: {
    'takes-list': ({ app }) => app.getControl('img', /^Timing of/),
    'takes-section-trend': async ({ app }) => {
      await app.getControl('radio', 'The stream').tap();
      return app.getText(/^Best full combo/);
    },
    'takes-swiped-row': async ({ app }) => {
      await app.swipeRow(app.getButton(/^Take 7/));
      return app.getButton('Rename');
    },
    'takes-rename': async ({ app }) => {
      await app.pressButton('Rename');
      return app.getControl('dialog', 'Rename take');
    },
    'takes-delete': async ({ app }) => {
      await app.closeModal('Cancel');
      await app.swipeRow(app.getButton(/^Take 7/));
      await app.pressButton('Delete');
      return app.getControl('dialog', 'Delete “Take 7”?');
    },
    'takes-empty-section': async ({ app }) => {
      await app.closeModal('Cancel');
      await app.getControl('radio', 'Final flicks').tap();
      return app.getText('No takes of this section');
    },
  },
});

defineFlow({
  url: '/videos/unplayed/takes?scenario=example-library',
  states: {
    'takes-empty': ({ app }) => app.getText('No takes yet'),
  },
});
