import { expect } from '@playwright/test';

import { test } from '../support/browser/browserTest';

test.use({ viewport: { width: 568, height: 320 } });

test('declining personalized ads needs no scrolling in landscape', async ({ page, app }) => {
  await page.goto('/?scenario=eea-region');

  await expect(app.getButton('Don’t personalize')).toBeInViewport({ ratio: 1 });
});
