export interface ObservedSeek {
  fromMs: number;
  toMs: number;
}

interface VideoSample {
  unixTimeMs: number;
  videoTimeMs: number;
  playbackRate: number;
}

declare global {
  interface Window {
    observedSeeks: ObservedSeek[];
    /** Positions of the video element that was played last, while it advanced. */
    videoSamples: VideoSample[];
  }
}

/** An init script that logs the seeks and positions of video elements. It runs in the page. */
export function observeVideo(): void {
  const SAMPLE_INTERVAL_MS = 10;
  const MAX_READ_DURATION_MS = 1;
  const { prototype } = HTMLMediaElement;
  let intervalId: number | undefined;
  window.observedSeeks = [];
  window.videoSamples = [];

  function samplePosition(video: HTMLMediaElement): void {
    const hostTimeMs = performance.now();
    const { paused, seeking, currentTime, playbackRate } = video;
    // If the thread was preempted during the read, the position's time is unknown.
    if (paused || seeking || performance.now() - hostTimeMs > MAX_READ_DURATION_MS) return;
    const unixTimeMs = performance.timeOrigin + hostTimeMs;
    window.videoSamples.push({ unixTimeMs, videoTimeMs: currentTime * 1000, playbackRate });
  }

  HTMLVideoElement.prototype.play = function () {
    window.clearInterval(intervalId);
    intervalId = window.setInterval(() => samplePosition(this), SAMPLE_INTERVAL_MS);
    return prototype.play.call(this);
  };

  // The `seeking` event comes too late to read the position that the seek started from.
  Object.defineProperty(HTMLVideoElement.prototype, 'currentTime', {
    get(): number {
      return Reflect.get(prototype, 'currentTime', this);
    },
    set(timeS: number) {
      window.observedSeeks.push({ fromMs: this.currentTime * 1000, toMs: timeS * 1000 });
      Reflect.set(prototype, 'currentTime', timeS, this);
    },
  });
}
