import { CLICK_INTERVAL_MS } from '../../../src/domain/latency/calibration';
import type { Drivers } from '../../../test/support/browser/browserTest';
import type { TimedTap } from '../../../test/support/browser/PadDriver';
import { SeededRandom } from '../../SeededRandom';
import { defineFlow } from '../defineFlow';

const FIRST_TAP_TIME_MS = 3 * CLICK_INTERVAL_MS;
/** More than a step needs, because a tap during a stall does not count. */
const MAX_TAP_COUNT = 64;

function listClickTaps(delayMs: number, intervalMs = CLICK_INTERVAL_MS): TimedTap[] {
  const random = new SeededRandom(1);
  return Array.from({ length: MAX_TAP_COUNT }, (_, index) => ({
    videoTimeMs: FIRST_TAP_TIME_MS + index * intervalMs + random.sampleNormal(delayMs, 12),
    x: 0.5,
    y: 0.5,
  }));
}

async function tapUntilClicksStop({ app, pad }: Drivers, taps: TimedTap[]): Promise<void> {
  for (const tap of taps) {
    await pad.playTaps([tap]);
    if (await app.getButton('Start over').isHidden()) return;
  }
}

const VIDEO_CLICK_TAPS = listClickTaps(48);

defineFlow({
  url: '/calibration?scenario=bluetooth',
  states: {
    'calibration-intro': ({ app }) => app.getText('What are you listening on?'),
    'calibration-step-1': async ({ app }) => {
      await app.pressButton('Start calibration');
      return app.getText('Step 1 of 2');
    },
    'calibration-tapping': async ({ app, pad }) => {
      await app.pressButton('Play clicks');
      await pad.playTaps(VIDEO_CLICK_TAPS.slice(0, 20));
      return app.getText('Tap anywhere here');
    },
    'calibration-step-1-done': async (drivers) => {
      await tapUntilClicksStop(drivers, VIDEO_CLICK_TAPS.slice(20));
      return drivers.app.getText('Step 1 is done');
    },
    'calibration-step-2': async ({ app }) => {
      await app.pressButton('Next step');
      return app.getText('Step 2 of 2');
    },
    'calibration-result': async (drivers) => {
      const { app, observer } = drivers;
      await observer.clearLogs();
      await app.pressButton('Play clicks');
      await tapUntilClicksStop(drivers, listClickTaps(216));
      await app.pressButton('See result');
      return app.getText('Bluetooth timing');
    },
  },
});

defineFlow({
  url: '/calibration',
  states: {
    'calibration-erratic': async (drivers) => {
      const { app } = drivers;
      await app.pressButton('Start calibration');
      await app.pressButton('Play clicks');
      await tapUntilClicksStop(drivers, listClickTaps(0, 170));
      return app.getText('Those taps were too uneven');
    },
  },
});

defineFlow({
  url: '/calibration?scenario=example-library',
  states: {
    'calibration-manual': async ({ app }) => {
      await app.pressButton('Adjust by hand');
      return app.getText(/^Correct \d+ earlier takes/);
    },
    'calibration-unsaved': async ({ app }) => {
      await app.pressButton('Increase Tap delay');
      await app.pressButton('Back');
      return app.getText('Leave without saving?');
    },
  },
});
