import type { CDPSession, Locator } from '@playwright/test';

import type { AppDriver, Point } from './AppDriver';
import type { MediaObserver } from './MediaObserver';

export interface TimedTap extends Point {
  videoTimeMs: number;
}

interface Finger extends Point {
  id: number;
}

const TAP_DURATION_MS = 10;
const FLICK_DISTANCE_PT = 50;

/**
 * Plays the pad with the browser's own multi-touch input. Positions are fractions of the pad. Taps
 * and flicks carry explicit timestamps, so late delivery changes neither their time nor their type.
 */
export class PadDriver {
  private heldFingers: Finger[] = [];

  constructor(
    private readonly app: AppDriver,
    private readonly observer: MediaObserver,
    private readonly cdpSession: CDPSession,
  ) {}

  getPagePoints(positions: readonly Point[]): Promise<Point[]> {
    const pad = this.app.page.getByLabel(/^(Tap|Calibration) pad/).filter({ visible: true });
    return this.app.getPagePoints(pad, positions);
  }

  /** Sends each tap once the video has passed its time, stamped with the moment that it did. */
  async playTaps(taps: readonly TimedTap[]): Promise<void> {
    const points = await this.getPagePoints(taps);
    const deliveries: Promise<void>[] = [];
    for (const [index, { videoTimeMs }] of taps.entries()) {
      const unixTimeMs = await this.observer.waitForVideoTime(videoTimeMs);
      const fingers = [{ ...points[index], id: this.heldFingers.length }];
      // The session keeps the order. Awaiting each delivery would fall behind a fast stream.
      deliveries.push(
        this.dispatchTouch('touchStart', fingers, unixTimeMs),
        this.dispatchTouch('touchEnd', fingers, unixTimeMs + TAP_DURATION_MS),
      );
    }
    await Promise.all(deliveries);
  }

  async flickUp(position: Point): Promise<void> {
    const [{ x, y }] = await this.getPagePoints([position]);
    const unixTimeMs = await this.app.page.evaluate(
      () => performance.timeOrigin + performance.now(),
    );
    const endUnixTimeMs = unixTimeMs + TAP_DURATION_MS;
    await Promise.all([
      this.dispatchTouch('touchStart', [{ x, y, id: 0 }], unixTimeMs),
      this.dispatchTouch('touchMove', [{ x, y: y - FLICK_DISTANCE_PT, id: 0 }], endUnixTimeMs),
      this.dispatchTouch('touchEnd', [], endUnixTimeMs),
    ]);
  }

  /** The fingers stay down until `releaseFingers`. */
  async pressFingers(positions: readonly Point[]): Promise<void> {
    const points = await this.getPagePoints(positions);
    this.heldFingers = points.map((point, id) => ({ ...point, id }));
    await this.dispatchTouch('touchStart', this.heldFingers);
  }

  /** Resolves, with the finger still down, when it has been down for `durationMs`. */
  async holdFinger(position: Point, durationMs: number): Promise<void> {
    await this.pressFingers([position]);
    await this.app.page.waitForTimeout(durationMs);
  }

  async releaseFingers(): Promise<void> {
    await this.dispatchTouch('touchEnd', this.heldFingers);
    this.heldFingers = [];
  }

  /** Taps `control` without lifting the held fingers. */
  async tapWithFreeFinger(control: Locator): Promise<void> {
    const [center] = await this.app.getPagePoints(control, [{ x: 0.5, y: 0.5 }]);
    const finger = { ...center, id: this.heldFingers.length };
    await this.dispatchTouch('touchStart', [...this.heldFingers, finger]);
    await this.dispatchTouch('touchEnd', [finger]);
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Finger[],
    unixTimeMs?: number,
  ): Promise<void> {
    const timestamp = unixTimeMs === undefined ? undefined : unixTimeMs / 1000;
    await this.cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }
}
