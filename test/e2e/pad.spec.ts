import { expect } from '@playwright/test';

import { test } from '../support/browser/browserTest';
import { matchWithin } from '../support/browser/matchWithin';

function matchHoldEffect({ x, y }: { x: number; y: number }) {
  return expect.objectContaining({
    type: 'hold',
    x: matchWithin(x, 0.01),
    y: matchWithin(y, 0.01),
  });
}

test.beforeEach(async ({ player }) => {
  await player.openTestVideo();
  await player.startRecording();
});

test('tracks ten fingers at once', async ({ app, pad, observer }) => {
  const positions = [0.1, 0.3, 0.5, 0.7, 0.9].flatMap((x) => [
    { x, y: 0.3 },
    { x, y: 0.7 },
  ]);

  await pad.pressFingers(positions);

  await expect
    .poll(() => observer.listVisibleEffects())
    .toEqual(expect.arrayContaining(positions.map(matchHoldEffect)));
  await pad.releaseFingers();
  await expect.poll(() => observer.listVisibleEffects()).toEqual([]);
  await app.pressButton('Stop recording');
  await expect(app.getControl('group', 'Taps: 10')).toBeVisible();
});

test('plays the pad with a mouse', async ({ page, app, pad, observer }) => {
  const position = { x: 0.4, y: 0.6 };
  const [{ x, y }] = await pad.getPagePoints([position]);

  await page.mouse.move(x, y);
  await page.mouse.down();

  await expect.poll(() => observer.listVisibleEffects()).toEqual([matchHoldEffect(position)]);
  await page.mouse.up();
  await expect
    .poll(() => observer.listSounds())
    .toMatchObject([
      { isLooping: false, hasEnded: true },
      { isLooping: true, hasEnded: true },
    ]);
  await app.getButton('Stop recording').click();
  await expect(app.getControl('group', 'Tap: 1')).toBeVisible();
});

test('stops a recording while a finger holds the pad', async ({ page, app, pad, observer }) => {
  const position = { x: 0.2, y: 0.8 };
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.getControl('switch', 'Loop')).toBeHidden();
  await pad.pressFingers([position]);
  await expect.poll(() => observer.listVisibleEffects()).toEqual([matchHoldEffect(position)]);

  await pad.tapWithFreeFinger(app.getButton('Stop recording'));

  await expect(app.getControl('group', 'Tap: 1')).toBeVisible();
  expect(await observer.getVideoState()).toMatchObject({ isPaused: true });
  await pad.releaseFingers();
  await expect
    .poll(() => observer.listSounds())
    .toMatchObject([
      { isLooping: false, hasEnded: true },
      { isLooping: true, hasEnded: true },
    ]);
});
