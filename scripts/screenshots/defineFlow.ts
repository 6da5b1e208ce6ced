import type { Locator } from '@playwright/test';
import path from 'node:path';

import { test, type Drivers } from '../../test/support/browser/browserTest';
import { ScreenCapturer } from './ScreenCapturer';
import { parseScreenshotOptions } from './screenshotOptions';

/** Continues from the previous state, in portrait. Returns an element that identifies its own. */
type ReachState = (drivers: Drivers & { capturer: ScreenCapturer }) => Locator | Promise<Locator>;

interface Flow {
  /** Opened on a fresh install. */
  url: string;
  /** Matches the console warnings and errors that the flow provokes on purpose. */
  expectedLogPattern?: RegExp;
  /** By screenshot name, in the order in which they are reached. */
  states: Record<string, ReachState>;
}

const { outputDirectory, namePattern, device } = parseScreenshotOptions(
  JSON.parse(process.env.SCREENSHOT_ARGUMENTS ?? '[]'),
);

/** Registers a sequence of states. It runs as far as the last one that the filter selects. */
export function defineFlow({ url, expectedLogPattern, states }: Flow): void {
  const names = Object.keys(states);
  const lastIndex = names.findLastIndex((name) => namePattern.test(name));
  if (lastIndex < 0) return;

  test.describe(() => {
    test.use({ expectedLogPattern });

    test(names[0], async ({ page, cdpSession, app, pad, player, observer }) => {
      const capturer = new ScreenCapturer(page, cdpSession, device);
      await capturer.setOrientation('portrait');
      await page.goto(url);
      for (const name of names.slice(0, lastIndex + 1)) {
        await test.step(name, async () => {
          const subject = (await states[name]({ app, pad, player, observer, capturer })).first();
          await subject.waitFor();
          if (namePattern.test(name)) {
            await capturer.captureState(path.join(outputDirectory, name), subject);
          }
          await capturer.setOrientation('portrait');
        });
      }
    });
  });
}
