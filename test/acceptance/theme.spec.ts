import { expect } from '@playwright/test';

import type { AppDriver } from '../support/browser/AppDriver';
import { test } from '../support/browser/browserTest';

const ORANGE_ICONS = 'svg[stroke="#FF8A3D"]:visible';
const PINK_ICONS = 'svg[stroke="#FF6BAE"]:visible';

async function expectPinkIcons(app: AppDriver, screenTitle: string) {
  await expect(app.getControl('heading', screenTitle)).toBeVisible();
  await expect(app.page.locator(PINK_ICONS)).not.toHaveCount(0);
  await expect(app.page.locator(ORANGE_ICONS)).toHaveCount(0);
}

test('11. Theme', async ({ page, app }) => {
  await page.goto('/?scenario=example-library');
  await app.pressButton('Settings');
  await expect(app.getControl('radio', 'Orange')).toBeChecked();
  await expect(page.locator(ORANGE_ICONS)).not.toHaveCount(0);

  await app.getControl('radio', 'Pink').tap();

  await expectPinkIcons(app, 'Settings');
  await app.pressButton('Sounds & Visuals');
  await expectPinkIcons(app, 'Sounds & Visuals');
  await app.pressButton('Back');
  await app.pressButton(/^Calibrate timing/);
  await expectPinkIcons(app, 'Calibrate timing');
  await app.pressButton('Back');
  await app.pressButton('More apps');
  await expectPinkIcons(app, 'More apps');

  await page.goto('/');

  await expectPinkIcons(app, 'Library');
  await app.pressButton(/^Starfall Circuit, 0:45/);
  await expectPinkIcons(app, 'Starfall Circuit');
  await app.pressButton(/^Takes/);
  await expectPinkIcons(app, 'Takes');
  await app.pressButton(/^Take 7, /);
  await expectPinkIcons(app, 'Take 7');
  await app.pressButton('Against reference');
  await expectPinkIcons(app, 'Reference notes');
});
