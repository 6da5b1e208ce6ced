import { test as baseTest, expect, type CDPSession } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { MediaObserver } from './MediaObserver';
import { PadDriver } from './PadDriver';
import { PlayerDriver } from './PlayerDriver';

export interface Drivers {
  app: AppDriver;
  pad: PadDriver;
  player: PlayerDriver;
  observer: MediaObserver;
}

interface Fixtures extends Drivers {
  cdpSession: CDPSession;
  /** Matches the warnings and errors that a test provokes on purpose. */
  expectedLogPattern: RegExp | null;
}

/** Each test gets a fresh install, and fails on a console warning, an error or an exception. */
export const test = baseTest.extend<Fixtures>({
  expectedLogPattern: [null, { option: true }],

  page: async ({ page, expectedLogPattern }, provide) => {
    const messages: string[] = [];
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) messages.push(message.text());
    });
    page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
    // A server that PREVIEW_URL selects would reload the page after each edit.
    await page.routeWebSocket('**', () => {});

    await provide(page);

    const unexpectedMessages = messages.filter((message) => !expectedLogPattern?.test(message));
    expect(unexpectedMessages, 'console warnings and errors').toEqual([]);
  },

  observer: async ({ page }, provide) => {
    const observer = new MediaObserver(page);
    await observer.installScripts();
    await provide(observer);
  },

  cdpSession: async ({ context, page }, provide) => provide(await context.newCDPSession(page)),
  app: ({ page }, provide) => provide(new AppDriver(page)),
  pad: ({ app, observer, cdpSession }, provide) =>
    provide(new PadDriver(app, observer, cdpSession)),
  player: ({ app, pad, observer }, provide) => provide(new PlayerDriver(app, pad, observer)),
});
