import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: 'flows',
  testMatch: '*.ts',
  outputDir: '../../test-results/screenshots',
  use: { deviceScaleFactor: 2 },
});
