import { expect } from '@playwright/test';

import { test } from '../support/browser/browserTest';

const VIDEO_FILES = [expect.stringMatching(/^thumbnails\//), expect.stringMatching(/^videos\//)];

test('1. Empty start', async ({ page, app }) => {
  await page.goto('/');

  await expect(app.getText(/^\d\. /)).toHaveText(['1. Record', '2. Import', '3. Practice']);
  await expect(app.getButton('Import')).toBeEnabled();
  await expect(app.getButton(/\d:\d\d/)).toHaveCount(0);
});

test('2. Import', async ({ page, app, observer }) => {
  await page.goto('/');

  await app.pickFile('Import', 'Practice run.mp4');

  await expect(app.getControl('heading', 'Practice run')).toBeVisible();
  await expect(app.getButton('Play')).toBeEnabled();
  await app.pressButton('Back');
  await expect(app.getButton(/^Practice run, /)).toContainText('1:00');
  expect(await observer.listStoredFiles()).toEqual(VIDEO_FILES);
});

test('12. Deleting a video', async ({ page, app, player, observer }) => {
  await player.openTestVideo();
  await player.recordTaps([{ videoTimeMs: 500, x: 0.5, y: 0.5 }]);
  await app.closeModal('Close result');
  await app.pressButton('Restart');
  await player.recordTaps([{ videoTimeMs: 500, x: 0.5, y: 0.5 }]);
  await app.closeModal('Close result');
  await app.pressButton('Back');
  expect(await observer.listStoredFiles()).toEqual(VIDEO_FILES);

  await app.swipeRow(app.getButton(/^Practice run, 1:00, 2 takes/));
  await app.pressButton('Delete');
  await app.confirmDeletion();

  await expect(app.getText('1. Record')).toBeVisible();
  await expect(app.getButton(/^Practice run/)).toHaveCount(0);
  await expect.poll(() => observer.listStoredFiles()).toEqual([]);
  await page.reload();
  await expect(app.getText('1. Record')).toBeVisible();
});
