import { defineFlow } from '../defineFlow';

defineFlow({
  url: '/videos/unjudged/takes?scenario=example-library',
  states: {
    'review-no-bpm': async ({ app }) => {
      await app.pressButton(/^Take 1/);
      return app.getText('This take has no BPM');
    },
    'review-wrong-bpm': async ({ app }) => {
      await app.pressButton('Back');
      await app.pressButton(/^Take 2/);
      return app.getText('Your taps don’t follow 137 BPM');
    },
    'review-grid': async ({ app }) => {
      await app.pressButton('Back');
      await app.pressButton(/^Take 3/);
      return app.getButton('Against 16ths');
    },
    'review-selected-dot': async ({ app }) => {
      await app.getControl('slider', /^Timing of/).tap();
      return app.getText(/, pass \d$/);
    },
    'review-options': async ({ app }) => {
      await app.pressButton('Take options');
      return app.getControl('dialog', 'Take 3');
    },
    'review-subdivision-menu': async ({ app }) => {
      await app.closeModal();
      await app.pressButton('Against 16ths');
      return app.getControl('dialog', 'Measure taps against');
    },
    'review-reference-source': async ({ app }) => {
      await app.closeModal();
      await app.pressButton('Use as reference');
      return app.getButton('Check notes');
    },
  },
});

defineFlow({
  url: '/takes/judged-take-7?scenario=example-library',
  states: {
    'review-judged': ({ app }) => app.getButton('Against reference'),
    'review-single-pass': async ({ app }) => {
      await app.getControl('radio', 'Pass 2').tap();
      return app.getText('Pass 2');
    },
    'review-findings': async ({ app }) => {
      await app.getControl('radio', 'All passes').tap();
      return app.getText(/ms earlier there/);
    },
    'review-breakdown': ({ app }) => app.getButton('Use as reference'),
    'review-replace-reference': async ({ app }) => {
      await app.pressButton('Use as reference');
      return app.getControl('dialog', 'Replace the reference notes?');
    },
  },
});

defineFlow({
  url: '/takes/judged-take-2?scenario=example-library',
  states: {
    'review-uncalibrated': ({ app }) => app.getButton('Calibrate'),
  },
});

defineFlow({
  url: '/takes/deleted',
  states: {
    'review-not-found': ({ app }) => app.getText('This take was deleted'),
  },
});
