import { expect } from '@playwright/test';

import { test } from '../support/browser/browserTest';
import { matchWithin } from '../support/browser/matchWithin';

test.beforeEach(({ player }) => player.openTestVideo());

test('3. Loop', async ({ app, player, observer }) => {
  await player.setLoop(10, 15);
  await player.seekToSecond(9);
  await observer.clearLogs();

  await app.pressButton('Play');

  const loopSeek = { fromMs: matchWithin(15_000, 500), toMs: 10_000 };
  await expect.poll(() => observer.listSeeks()).toEqual([loopSeek, loopSeek]);
  expect(await observer.getVideoState()).toMatchObject({ isPaused: false });
});

test('4. Invalid loop', async ({ app, player }) => {
  await player.seekToSecond(10);
  await app.pressButton('Set A');

  await app.pressButton('Set B');

  await expect(app.getControl('alert')).toHaveText(
    'A loop needs at least 1 second between A and B.',
  );
  await expect(app.getButton('Set A')).toContainText('0:10');
  await expect(app.getButton('Set B')).not.toContainText('0:10');
  await expect(app.getControl('switch', 'Loop')).not.toBeChecked();
});

test('5. Speed limits', async ({ app, player, observer }) => {
  await player.decreaseSpeed(100, 15);

  await app.pressButton('Decrease Speed');
  // Without `force`, Playwright would wait for the button to be enabled again.
  await app.getButton('Decrease Speed').tap({ force: true });

  await expect(app.getControl('slider', 'Speed')).toHaveText('10%');
  await expect(app.getButton('Decrease Speed')).toBeDisabled();
  expect(await observer.getVideoState()).toMatchObject({ playbackRate: 0.1 });
});

test('8. Hold while paused', async ({ pad, observer }) => {
  await pad.holdFinger({ x: 0.3, y: 0.6 }, 2000);

  // Touch-down plays the tap's sound, because the gesture's type is not known yet.
  await expect
    .poll(() => observer.listSounds())
    .toMatchObject([{ isLooping: false }, { isLooping: true, hasEnded: false }]);
  expect(await observer.listVisibleEffects()).toMatchObject([
    { type: 'hold', x: matchWithin(0.3, 0.01), y: matchWithin(0.6, 0.01) },
  ]);
  expect(await observer.getVideoState()).toMatchObject({ isPaused: true });

  await pad.releaseFingers();

  await expect
    .poll(() => observer.listSounds())
    .toMatchObject([{ hasEnded: true }, { hasEnded: true }]);
  await expect.poll(() => observer.listVisibleEffects()).toEqual([]);
  expect((await observer.listEffects()).filter(({ type }) => type === 'hold')).toHaveLength(1);
});
