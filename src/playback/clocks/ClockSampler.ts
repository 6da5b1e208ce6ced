import type { CancelTimer, HostClock } from '../../services/HostClock';
import type { VideoClock } from './VideoClock';

// Neither interval is a multiple of the position's 10 ms refresh, so samples vary in staleness.
const SETTLED_INTERVAL_MS = 43;
const UNSETTLED_INTERVAL_MS = 17;
/**
 * No sample starts this close to the end, where a late timer and a slow read would delay `onEnd`.
 */
const END_GUARD_MS = 65;
/** The player stops a little after the pause request; this is when its position is final. */
const PAUSE_SAMPLE_DELAY_MS = 150;
const STALL_TIMEOUT_MS = 5000;

interface ClockSamplerCallbacks {
  /** Returns the video time at which to call `onEnd`. */
  getEndMs(): number;
  onSample(): void;
  onEnd(): void;
  onStallTimeout(): void;
}

/** Owns playback's only periodic timer: it samples a VideoClock and times the end of the range. */
export class ClockSampler {
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly hostClock: HostClock,
    private readonly videoClock: VideoClock,
    private readonly callbacks: ClockSamplerCallbacks,
  ) {}

  /** Call it after each change to the clock's state or to the end time. */
  restart(): void {
    const hostTimeMs = this.hostClock.getHostTimeMs();
    if (this.videoClock.segment.state === 'paused') {
      this.startTimerAt(hostTimeMs + PAUSE_SAMPLE_DELAY_MS, () => this.videoClock.sample());
    } else {
      this.scheduleSample(hostTimeMs);
    }
  }

  stop(): void {
    this.cancelTimer?.();
  }

  private scheduleSample(dueHostTimeMs: number): void {
    const { state, mapping } = this.videoClock.segment;
    const endHostTimeMs =
      state === 'running' ? mapping.getHostTimeMs(this.callbacks.getEndMs()) : Infinity;
    if (endHostTimeMs < dueHostTimeMs + END_GUARD_MS) {
      this.startTimerAt(endHostTimeMs, this.callbacks.onEnd);
    } else {
      this.startTimerAt(dueHostTimeMs, () => this.takeSample(dueHostTimeMs));
    }
  }

  private takeSample(dueHostTimeMs: number): void {
    this.videoClock.sample();
    const hostTimeMs = this.hostClock.getHostTimeMs();
    const { state, startHostTimeMs } = this.videoClock.segment;
    if (state === 'waiting' && hostTimeMs - startHostTimeMs > STALL_TIMEOUT_MS) {
      this.callbacks.onStallTimeout();
      return;
    }
    // Counting from the due time keeps late timers from lowering the sample rate.
    const intervalMs = this.videoClock.isSettled ? SETTLED_INTERVAL_MS : UNSETTLED_INTERVAL_MS;
    this.scheduleSample(Math.max(dueHostTimeMs + intervalMs, hostTimeMs));
    this.callbacks.onSample();
  }

  private startTimerAt(hostTimeMs: number, callback: () => void): void {
    this.stop();
    const delayMs = Math.max(0, hostTimeMs - this.hostClock.getHostTimeMs());
    this.cancelTimer = this.hostClock.startTimer(delayMs, callback);
  }
}
