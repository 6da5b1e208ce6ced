import { expect } from '@playwright/test';

import { test } from '../support/browser/browserTest';
import { matchWithin } from '../support/browser/matchWithin';

const CHIME = expect.objectContaining({
  durationMs: matchWithin(300, 5),
  frequencyHz: matchWithin(880, 10),
  hasEnded: true,
});
const DEFAULT_FLICK_SOUND = expect.objectContaining({ durationMs: 180, hasEnded: true });

test.beforeEach(async ({ app, player }) => {
  await player.openTestVideo();
  await app.pressButton('Sounds & Visuals');
  await app.getControl('tab', 'Flick').tap();
  await app.pressButton('Whoosh, Change');
  await app.pressButton('Add sound');
  await app.pickFile('Files', 'Chime.wav');
  await app.getControl('radio', /^Chime/).tap();
});

test('9. Custom sound', async ({ app, player, pad, observer }) => {
  await app.closeModal();
  await expect(app.getButton('Chime, Change')).toBeVisible();
  await app.pressButton('Back');
  await player.waitUntilReady();
  await observer.clearLogs();

  await pad.flickUp({ x: 0.5, y: 0.7 });

  await expect.poll(() => observer.listSounds()).toContainEqual(CHIME);
  expect(await observer.listSounds()).not.toContainEqual(DEFAULT_FLICK_SOUND);
});

test('10. Deleting a custom sound', async ({ app, player, pad, observer }) => {
  const soundFile = expect.stringMatching(/^sounds\//);
  expect(await observer.listStoredFiles()).toContainEqual(soundFile);

  await app.pressButton('Options for Chime');
  await app.pressButton('Delete');
  await app.confirmDeletion();

  await expect.poll(() => observer.listStoredFiles()).not.toContainEqual(soundFile);
  await expect(app.getText('Chime')).toHaveCount(0);
  await app.closeModal();
  await expect(app.getButton('Whoosh, Change')).toBeVisible();
  await app.pressButton('Back');
  await player.waitUntilReady();
  await observer.clearLogs();
  await pad.flickUp({ x: 0.5, y: 0.7 });
  await expect.poll(() => observer.listSounds()).toContainEqual(DEFAULT_FLICK_SOUND);
});
