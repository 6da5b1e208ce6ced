import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/browser/findChromium';

/** Differs from the port of `npm run dev`, so that both can run at once. */
const PORT = 8091;
const SERVER_URL = `http://localhost:${PORT}`;

/** The development server, because a production bundle omits React's warnings. */
const PREVIEW_SERVER = {
  command: `npx expo start --web --localhost --port ${PORT} dev`,
  cwd: __dirname,
  url: SERVER_URL,
  timeout: 180_000,
  // CI turns off file watching, so that an edit does not reload a page under test.
  env: {
    CI: '1',
    BROWSER: 'none',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
};

/** Selects a preview that is already running. */
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  globalSetup: [
    require.resolve('./test/support/browser/generateMediaFiles'),
    require.resolve('./test/support/browser/buildPreviewBundle'),
  ],
  webServer: PREVIEW_URL ? undefined : PREVIEW_SERVER,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The timeouts only end a test that hangs. No test depends on the machine's speed.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: PREVIEW_URL ?? SERVER_URL,
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
