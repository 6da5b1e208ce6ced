import { expect } from '@playwright/test';

import { test } from '../support/browser/browserTest';
import { matchWithin } from '../support/browser/matchWithin';
import { readDotOffsetsMs } from '../support/browser/reviewReadings';

/** At 120 BPM, a beat falls on every multiple of 500 ms. */
const TAPS = [
  { videoTimeMs: 2920, x: 0.2, y: 0.8 },
  { videoTimeMs: 3560, x: 0.4, y: 0.6 },
  { videoTimeMs: 4100, x: 0.6, y: 0.4 },
  { videoTimeMs: 4880, x: 0.8, y: 0.7 },
];

test.beforeEach(async ({ app, player }) => {
  await player.openTestVideo();
  await player.typeBpm(120);
  await app.pressButton('Play');
  await player.recordTaps(TAPS);
  await app.closeModal('Close result');
  await app.pressButton('Takes, 1');
});

test('6. Recording a take', async ({ app }) => {
  const row = app.getButton(/^Take 1, /);

  await expect(row).toContainText('4 taps');
  await expect(row.getByLabel('Timing of 4 taps: 2 early, 0 on time, 2 late')).toBeVisible();
  await row.tap();
  expect(await readDotOffsetsMs(app)).toEqual(
    [-80, 60, 100, -120].map((offsetMs) => matchWithin(offsetMs, 10)),
  );
});

test('7. Replaying a take', async ({ app, player, observer }) => {
  await app.pressButton(/^Take 1, /);
  // Opening the take replays it once at its own speed.
  await app.getButton('Pause').waitFor();
  await app.getButton('Play').waitFor();
  await player.decreaseSpeed(100, 50);
  await observer.clearLogs();

  await app.pressButton('Play');

  await expect
    .poll(() => observer.listEffects())
    .toMatchObject(
      TAPS.map(({ videoTimeMs, x, y }) => ({
        type: 'tap',
        // An effect is observed when it is drawn, which a busy machine does several frames late.
        videoTimeMs: matchWithin(videoTimeMs, 200),
        x: matchWithin(x, 0.01),
        y: matchWithin(y, 0.01),
      })),
    );
  expect(await observer.getVideoState()).toMatchObject({ playbackRate: 0.5 });
});
