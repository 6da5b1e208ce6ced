import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/videos/unjudged?scenario=example-library',
  states: {
    'sections-empty': async ({ app }) => {
      await app.pressButton('Sections');
      return app.getText('No sections yet');
    },
    'sections-save': async ({ app }) => {
      await app.pressButton('Save this loop');
      return app.getControl('dialog', /^Save 0:22/);
    },
  },
});

defineFlow({
  url: '/videos/judged?scenario=example-library',
  states: {
    'sections-list': async ({ app }) => {
      await app.pressButton(/^Sections/);
      return app.getControl('radio', /^The stream/);
    },
    'sections-rename': async ({ app }) => {
      await app.swipeRow(app.getControl('radio', /^Opening holds/));
      await app.pressButton('Rename');
      return app.getControl('dialog', 'Rename section');
    },
    'sections-delete': async ({ app }) => {
      await app.pressButton('Cancel');
      await app.pressButton('Options for Opening holds');
      await app.pressButton('Delete');
      return app.getControl('dialog', 'Delete “Opening holds”?');
    },
    'sections-speed-trainer': async ({ app }) => {
      await app.pressButton('Cancel');
      await app.getControl('switch', 'Speed trainer').tap();
      return app.getControl('slider', 'Passes per step');
    },
  },
});

defineFlow({
  url: '/videos/unjudged?scenario=example-library,frozen-timers',
  states: {
    'sections-trainer-result': async ({ app }) => {
      await app.pressButton('Sections');
      await app.getControl('switch', 'Speed trainer').tap();
      await app.pressButton('Decrease Passes per step');
      await app.closeModal();
      await app.pressButton('Play');
      return app.getText(/^Pass done · up to/);
    },
  },
});
