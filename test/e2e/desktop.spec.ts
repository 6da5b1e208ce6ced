import { expect } from '@playwright/test';

import { test } from '../support/browser/browserTest';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

test.beforeEach(async ({ app, page }) => {
  await page.goto('/');
  await app.getButton('Try the sample song').click();
});

test('records a take with a mouse', async ({ app, page }) => {
  await app.getButton('Record').click();
  await app.getButton('Stop recording').waitFor();

  await page.getByLabel('Tap pad').click({ clickCount: 3 });
  await app.getButton('Stop recording').click();
  await app.getButton('Close result').click();
  await app.getButton('Takes, 1').click();

  await expect(app.getButton(/^Take 1/)).toContainText('3 taps');
});

test('deletes a video without a swipe', async ({ app }) => {
  await app.getButton('Play').waitFor();
  await app.getButton('Back').click();

  await app.getButton('Options for Starfall Circuit (sample)').click();
  await app.getButton('Delete').click();
  await app.getControl('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(app.getButton('Try the sample song')).toBeVisible();
});
