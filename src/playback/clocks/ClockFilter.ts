/** Span of the samples from which one mapping is chosen. */
const WINDOW_MS = 2000;
/** The shortest window that holds enough samples to include a fresh one. */
const MIN_WINDOW_MS = 1000;
/** How far back `getPastClockTimeMs` can convert. */
const HISTORY_MS = 30_000;
/** Two windows that differ by more than this show a step of the clock, and not stale readings. */
const MIN_STEP_REAL_MS = 15;
/** Fewer samples than this can all be stale by MIN_STEP_REAL_MS. */
const MIN_STEP_SAMPLE_COUNT = 6;

interface ClockSample {
  hostTimeMs: number;
  /** The reading, extrapolated back to host time 0. */
  interceptMs: number;
}

function getMaxInterceptMs(samples: readonly ClockSample[]): number {
  return Math.max(...samples.map((sample) => sample.interceptMs));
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
    this.interceptMs = getMaxInterceptMs(this.listSamples(hostTimeMs - WINDOW_MS, hostTimeMs));
  }

  getClockTimeMs(hostTimeMs: number): number {
    return this.interceptMs + hostTimeMs * this.rate;
  }

  /**
   * Converts with the samples that followed `hostTimeMs`. If the clock stalled briefly or skipped
   * ahead nearby, the side of `hostTimeMs` that is further behind holds the true mapping.
   */
  getPastClockTimeMs(hostTimeMs: number): number {
    const latestStartMs = this.samples[this.samples.length - 1].hostTimeMs - MIN_WINDOW_MS;
    const startMs = Math.max(this.samples[0].hostTimeMs, Math.min(hostTimeMs, latestStartMs));
    const windowInterceptMs = getMaxInterceptMs(this.listSamples(startMs, startMs + WINDOW_MS));

    const sides = [
      this.listSamples(hostTimeMs - WINDOW_MS, hostTimeMs),
      this.listSamples(hostTimeMs, hostTimeMs + WINDOW_MS),
    ].filter((samples) => samples.length >= MIN_STEP_SAMPLE_COUNT);
    const sideInterceptMs = Math.min(...sides.map(getMaxInterceptMs));
    const hasStep = windowInterceptMs - sideInterceptMs > MIN_STEP_REAL_MS * this.rate;
    return (hasStep ? sideInterceptMs : windowInterceptMs) + hostTimeMs * this.rate;
  }

  /** Requires a `rate` above 0. */
  getHostTimeMs(clockTimeMs: number): number {
    return (clockTimeMs - this.interceptMs) / this.rate;
  }

  private listSamples(startHostTimeMs: number, endHostTimeMs: number): ClockSample[] {
    return this.samples.filter(
      ({ hostTimeMs }) => hostTimeMs >= startHostTimeMs && hostTimeMs <= endHostTimeMs,
    );
  }
}
