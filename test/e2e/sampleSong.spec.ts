import { expect } from '@playwright/test';

import { test } from '../support/browser/browserTest';
import { listSampleSongTaps } from '../support/browser/listSampleSongTaps';
import { matchWithin } from '../support/browser/matchWithin';
import { readMeanOffsetMs } from '../support/browser/reviewReadings';

test.beforeEach(({ player }) => player.openSampleSong());

test('reports the true offset of a slowed, looped stream', async ({ app, player, observer }) => {
  await expect(app.getButton('Set BPM, 150 BPM')).toBeVisible();
  await player.setLoop(22, 26);
  await player.decreaseSpeed(100, 70);

  await player.recordPass(listSampleSongTaps(22_000, 26_000, -20));

  expect(await observer.getVideoState()).toMatchObject({ playbackRate: 0.7, preservesPitch: true });
  await expect(app.getControl('heading', 'Take saved')).toBeVisible();
  await expect(app.getControl('group', 'Taps: 36')).toBeVisible();
  await app.closeModal('Review');
  await expect(app.getButton('Against 16ths')).toBeVisible();
  // While Chromium stretches audio, the position that times the taps jitters by up to 7 ms.
  expect(await readMeanOffsetMs(app)).toEqual(matchWithin(-20, 8));
});

test('steps the speed trainer on a full combo of a slow take’s notes', async ({
  app,
  player,
  observer,
}) => {
  const taps = listSampleSongTaps(19_000, 21_000);
  await player.setLoop(19, 22);

  await test.step('use a slow take as the reference', async () => {
    await player.decreaseSpeed(100, 60);
    await player.recordPass(taps);
    await app.closeModal('Review');
    await app.pressButton('Use as reference');
    await expect(app.getControl('heading', 'This take is the reference')).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('judge a take that drops a note', async () => {
    await player.recordPass(taps.toSpliced(5, 1));
    await expect(app.getControl('heading', '1 note from a full combo')).toBeVisible();
    await expect(app.getControl('group', 'Notes hit: 8 / 9')).toBeVisible();
    await expect(app.getControl('group', 'Longest combo: 5')).toBeVisible();
    await app.closeModal('Close result');
  });

  await test.step('play a full combo with the trainer on', async () => {
    await app.pressButton('Speed trainer, off');
    await app.getControl('switch', 'Speed trainer').tap();
    await app.pressButton('Decrease Passes per step');
    await expect(app.getText('5% faster after 1 full combo')).toBeVisible();
    await app.closeModal();
    await player.recordPass(taps);
    await expect(app.getControl('heading', 'Full combo at 60%')).toBeVisible();
    await app.closeModal('Close result');
  });

  await expect(app.getControl('slider', 'Speed')).toHaveText('65%');
  expect(await observer.getVideoState()).toMatchObject({ playbackRate: 0.65 });
});

test('judges mirrored play against the notes of a deleted take', async ({ app, player }) => {
  const taps = listSampleSongTaps(19_000, 21_000);
  await player.setLoop(19, 22);
  await player.decreaseSpeed(100, 60);
  await player.recordPass(taps);
  await app.closeModal('Review');
  await app.pressButton('Use as reference');
  await expect(app.getControl('heading', 'This take is the reference')).toBeVisible();
  await app.pressButton('Take options');
  await app.pressButton('Delete');
  await app.confirmDeletion();
  await expect(app.getButton('Takes')).toBeVisible();

  await app.getControl('switch', 'Mirror').tap();
  await player.recordPass(taps.map((tap) => ({ ...tap, x: 1 - tap.x })));

  await expect(app.getControl('heading', 'Full combo at 60%')).toBeVisible();
});
