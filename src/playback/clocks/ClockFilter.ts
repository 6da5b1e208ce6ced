const WINDOW_MS = 2000;
/** The shortest window that holds enough samples to include a fresh one. */
const MIN_WINDOW_MS = 1000;
const HISTORY_MS = 30_000;

interface ClockSample {
  hostTimeMs: number;
  /** The reading, extrapolated back to host time 0. */
  interceptMs: number;
}

/**
 * Maps host time to a clock whose readings can be stale but are never early. The sample of a window
 * that is furthest ahead is therefore the most accurate; an average would run behind.
 */
export class ClockFilter {
  private samples: ClockSample[] = [];
  private interceptMs = 0;

  /** `rate` is the clock's milliseconds per host millisecond. */
  constructor(
    private readonly rate: number,
    hostTimeMs: number,
    clockTimeMs: number,
  ) {
    this.addSample(hostTimeMs, clockTimeMs);
  }

  /**
   * `hostTimeMs` must be taken after the read, so that a slow read only looks stale. Samples older
   * than `historyMs` are discarded.
   */
  addSample(hostTimeMs: number, clockTimeMs: number, historyMs = HISTORY_MS): void {
    this.samples = this.samples.filter((sample) => hostTimeMs - sample.hostTimeMs < historyMs);
    this.samples.push({ hostTimeMs, interceptMs: clockTimeMs - hostTimeMs * this.rate });
    this.interceptMs = this.getWindowInterceptMs(hostTimeMs - WINDOW_MS, hostTimeMs);
  }

  getClockTimeMs(hostTimeMs: number): number {
    return this.interceptMs + hostTimeMs * this.rate;
  }

  /**
   * Converts with the samples that followed `hostTimeMs`. A short stall, before or after it, then
   * leaves the result unchanged.
   */
  getPastClockTimeMs(hostTimeMs: number): number {
    const latestStartMs = this.samples[this.samples.length - 1].hostTimeMs - MIN_WINDOW_MS;
    const startMs = Math.max(this.samples[0].hostTimeMs, Math.min(hostTimeMs, latestStartMs));
    return this.getWindowInterceptMs(startMs, startMs + WINDOW_MS) + hostTimeMs * this.rate;
  }

  /** Requires a `rate` above 0. */
  getHostTimeMs(clockTimeMs: number): number {
    return (clockTimeMs - this.interceptMs) / this.rate;
  }

  private getWindowInterceptMs(startHostTimeMs: number, endHostTimeMs: number): number {
    const windowSamples = this.samples.filter(
      ({ hostTimeMs }) => hostTimeMs >= startHostTimeMs && hostTimeMs <= endHostTimeMs,
    );
    return Math.max(...windowSamples.map((sample) => sample.interceptMs));
  }
}
