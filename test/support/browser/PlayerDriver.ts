import { expect } from '@playwright/test';

import { SPEED_STEP_PCT } from '../../../src/domain/practice/speed';
import { formatDuration } from '../../../src/ui/formatting/formatTime';
import type { AppDriver } from './AppDriver';
import type { MediaObserver } from './MediaObserver';
import type { PadDriver, TimedTap } from './PadDriver';

/** Operates the Player in its portrait layout. */
export class PlayerDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly pad: PadDriver,
    private readonly observer: MediaObserver,
  ) {}

  /** Starts the app and imports a 60 s video that has no beat. */
  async openTestVideo(): Promise<void> {
    await this.app.page.goto('/');
    await this.app.pickFile('Import', 'Practice run.mp4');
    await this.waitUntilReady();
  }

  /** Starts the app, imports the sample song and waits for tempo detection. */
  async openSampleSong(): Promise<void> {
    await this.app.page.goto('/');
    await this.app.pressButton('Try the sample song');
    await this.app.getButton(/^Set BPM, /).waitFor();
  }

  async waitUntilReady(): Promise<void> {
    await expect(this.app.getButton('Record')).toBeEnabled();
  }

  /** Taps the scrubber a little after the start of the second `timeS`. */
  async seekToSecond(timeS: number): Promise<void> {
    const { page } = this.app;
    const scrubber = this.app.getControl('slider', 'Position');
    const durationS = await page
      .locator('video:visible')
      .evaluate((video: HTMLVideoElement) => video.duration);
    const [{ x, y }] = await this.app.getPagePoints(scrubber, [
      { x: (timeS + 0.3) / durationS, y: 0.7 },
    ]);
    await page.touchscreen.tap(x, y);
    const valuePattern = new RegExp(`^${formatDuration(timeS * 1000)} `);
    await expect(scrubber).toHaveAttribute('aria-valuetext', valuePattern);
  }

  async setLoop(startS: number, endS: number): Promise<void> {
    await this.seekToSecond(startS);
    await this.app.pressButton('Set A');
    await this.seekToSecond(endS);
    await this.app.pressButton('Set B');
    await this.app.getControl('switch', 'Loop').tap();
  }

  async decreaseSpeed(fromSpeedPct: number, toSpeedPct: number): Promise<void> {
    const speed = this.app.getControl('slider', 'Speed');
    for (let speedPct = fromSpeedPct; speedPct > toSpeedPct; speedPct -= SPEED_STEP_PCT) {
      await this.app.pressButton('Decrease Speed');
      await expect(speed).toHaveText(`${speedPct - SPEED_STEP_PCT}%`);
    }
  }

  async typeBpm(bpm: number): Promise<void> {
    await this.app.pressButton(/^Set BPM/);
    await this.app.pressButton(/^Type BPM/);
    await this.app.submitText(String(bpm));
    await this.app.closeModal();
  }

  /** Resolves after any countdown. The observer's logs then cover only this recording. */
  async startRecording(): Promise<void> {
    await this.observer.clearLogs();
    await this.app.pressButton('Record');
    await this.app.getButton('Stop recording').waitFor();
  }

  async recordTaps(taps: readonly TimedTap[]): Promise<void> {
    await this.startRecording();
    await this.pad.playTaps(taps);
    await this.app.pressButton('Stop recording');
  }

  /** Records `taps` in one whole pass of the loop. */
  async recordPass(taps: readonly TimedTap[]): Promise<void> {
    await this.startRecording();
    await this.playPass(taps);
    await this.app.pressButton('Stop recording');
  }

  /** Plays `taps` in a recording's first pass, and resolves once the second is playing. */
  private async playPass(taps: readonly TimedTap[]): Promise<void> {
    await this.pad.playTaps(taps);
    await this.app.page.waitForFunction(() =>
      window.videoSamples.some(
        ({ videoTimeMs }, index, samples) =>
          index > 0 && videoTimeMs < samples[index - 1].videoTimeMs,
      ),
    );
  }
}
