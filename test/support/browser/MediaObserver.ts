import type { Page } from '@playwright/test';

import { observeEffects, type ObservedEffect } from './observers/observeEffects';
import { observeSounds, type ObservedSound } from './observers/observeSounds';
import { observeVideo, type ObservedSeek } from './observers/observeVideo';

const PLAYBACK_TIMEOUT_MS = 60_000;

interface VideoState {
  isPaused: boolean;
  playbackRate: number;
  preservesPitch: boolean;
}

/** Reports what the browser played, drew and stored, without asking the app. */
export class MediaObserver {
  constructor(private readonly page: Page) {}

  /** Call it before the first navigation. */
  async installScripts(): Promise<void> {
    await this.page.addInitScript(observeSounds);
    await this.page.addInitScript(observeEffects);
    await this.page.addInitScript(observeVideo);
  }

  clearLogs(): Promise<void> {
    return this.page.evaluate(() => {
      window.observedSounds = [];
      window.observedEffects = [];
      window.observedSeeks = [];
      window.videoSamples = [];
    });
  }

  listSounds(): Promise<ObservedSound[]> {
    return this.page.evaluate(() => window.observedSounds);
  }

  listEffects(): Promise<ObservedEffect[]> {
    return this.page.evaluate(() => window.observedEffects);
  }

  async listVisibleEffects(): Promise<ObservedEffect[]> {
    return (await this.listEffects()).filter((effect) => !effect.hasEnded);
  }

  listSeeks(): Promise<ObservedSeek[]> {
    return this.page.evaluate(() => window.observedSeeks);
  }

  getVideoState(): Promise<VideoState> {
    return this.page.locator('video:visible').evaluate((video: HTMLVideoElement) => ({
      isPaused: video.paused,
      playbackRate: video.playbackRate,
      preservesPitch: video.preservesPitch,
    }));
  }

  /** Resolves to the Unix time at which playback first reached `videoTimeMs` after `clearLogs`. */
  async waitForVideoTime(videoTimeMs: number): Promise<number> {
    // waitForFunction needs several round trips to the page, which is too slow for a stream.
    const sample = await this.page.evaluate(
      async ([targetMs, timeoutMs]) => {
        const deadlineMs = performance.now() + timeoutMs;
        while (performance.now() < deadlineMs) {
          const match = window.videoSamples.find((each) => each.videoTimeMs >= targetMs);
          if (match) return match;
          await new Promise((resolve) => setTimeout(resolve, 10));
        }
        throw new Error(`The video did not reach ${targetMs} ms within ${timeoutMs} ms`);
      },
      [videoTimeMs, PLAYBACK_TIMEOUT_MS],
    );
    return sample.unixTimeMs - (sample.videoTimeMs - videoTimeMs) / sample.playbackRate;
  }

  /** Returns the sorted paths in the preview's document directory. */
  listStoredFiles(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const directory = await root.getDirectoryHandle('documents');
      return (await Array.fromAsync(directory.keys())).map(decodeURIComponent).sort();
    });
  }
}
