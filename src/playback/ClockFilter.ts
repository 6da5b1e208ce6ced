const DEFAULT_WINDOW_MS = 2000;

interface ClockSample {
  hostTimeMs: number;
  /** The reading, extrapolated back to host time 0. */
  interceptMs: number;
}

/**
 * Maps host time to a clock whose readings can be stale but are never early. The recent sample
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

  /** `hostTimeMs` must be taken after the read, so that a slow read only looks stale. */
  addSample(hostTimeMs: number, clockTimeMs: number, windowMs = DEFAULT_WINDOW_MS): void {
    this.samples = this.samples.filter((sample) => hostTimeMs - sample.hostTimeMs < windowMs);
    this.samples.push({ hostTimeMs, interceptMs: clockTimeMs - hostTimeMs * this.rate });
    this.interceptMs = Math.max(...this.samples.map((sample) => sample.interceptMs));
  }

  getClockTimeMs(hostTimeMs: number): number {
    return this.interceptMs + hostTimeMs * this.rate;
  }

  /** Requires a `rate` above 0. */
  getHostTimeMs(clockTimeMs: number): number {
    return (clockTimeMs - this.interceptMs) / this.rate;
  }
}
