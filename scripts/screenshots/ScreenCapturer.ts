import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

import type { Device } from './devices';

/** Polled by `waitForStableLayout`. It runs in the page. */
async function hasStableLayout(): Promise<boolean> {
  const STABLE_FRAME_COUNT = 4;

  // A spinner, an effect and a playhead never come to rest. None has a role or is text.
  function describeLayout(): string {
    const elements = [...document.querySelectorAll('[role], [dir="auto"], img')];
    return JSON.stringify(
      elements.map((element) => {
        const { y, height } = element.getBoundingClientRect();
        const { opacity, transform } = getComputedStyle(element);
        return [y, height, opacity, transform];
      }),
    );
  }

  const initialLayout = describeLayout();
  for (let index = 0; index < STABLE_FRAME_COUNT; index++) await new Promise(requestAnimationFrame);
  return (
    describeLayout() === initialLayout &&
    document
      .getAnimations()
      .every(
        ({ effect, playState }) =>
          playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ) &&
    [...document.images].every((image) => image.complete || !image.checkVisibility()) &&
    [...document.querySelectorAll('video')].every((video) => !video.seeking)
  );
}

/** Emulates a device on one page, and captures each state in both orientations. */
export class ScreenCapturer {
  private orientation: keyof Device | null = null;

  constructor(
    private readonly page: Page,
    private readonly cdpSession: CDPSession,
    private readonly device: Device,
  ) {}

  async setOrientation(orientation: keyof Device): Promise<void> {
    if (orientation === this.orientation) return;
    this.orientation = orientation;
    const { viewport, insets } = this.device[orientation];
    await this.cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize(viewport);
    await this.waitForStableLayout();
  }

  /** Fails unless `subject` is visible in each screenshot. */
  async captureState(pathPrefix: string, subject: Locator): Promise<void> {
    for (const orientation of ['portrait', 'landscape'] as const) {
      await this.setOrientation(orientation);
      await subject.scrollIntoViewIfNeeded();
      await this.waitForStableLayout();
      await this.page.screenshot({ path: `${pathPrefix}-${orientation}.png` });
      await expect(subject).toBeVisible();
    }
  }

  private async waitForStableLayout(): Promise<void> {
    await expect.poll(() => this.page.evaluate(hasStableLayout), { intervals: [0] }).toBe(true);
  }
}
