import { expect } from '@playwright/test';

import { test } from '../support/browser/browserTest';

// The built-in sounds fill a sheet of this height.
test.use({ viewport: { width: 568, height: 320 } });

test.beforeEach(async ({ page, app }) => {
  await page.goto('/sounds');
  await app.pressButton('Tick, Change');
  await app.pressButton('Add sound');
  await app.pickFile('Files', 'Chime.wav');
});

test('the sound picker scrolls to an added sound', async ({ app }) => {
  await expect(app.getControl('radio', /^Chime/)).toBeInViewport({ ratio: 0.9 });
});

test('the sound picker opens at the selected sound', async ({ app }) => {
  await app.getControl('radio', /^Chime/).waitFor();
  await app.closeModal();

  await app.pressButton('Chime, Change');

  await expect(app.getControl('radio', /^Chime/)).toBeInViewport({ ratio: 0.9 });
});
