import type { HostClock } from '../../src/services/HostClock';

/** An audio clock that starts suspended and reports its time in bursts. */
export class FakeAudioClock {
  isRunning = false;
  /** Returns the interval to the next update of the reported time. Null reports it exactly. */
  getBurstDurationMs: (() => number) | null = null;
  private baseAudioTimeMs = 0;
  private baseHostTimeMs = 0;
  private burstStartMs = 0;
  private burstEndMs = 0;

  constructor(private readonly hostClock: HostClock) {}

  setRunning(isRunning: boolean): void {
    this.baseAudioTimeMs = this.getExactTimeMs();
    this.baseHostTimeMs = this.hostClock.getHostTimeMs();
    this.isRunning = isRunning;
  }

  getExactTimeS(): number {
    return this.getExactTimeMs() / 1000;
  }

  getReportedTimeS(): number {
    if (this.getBurstDurationMs === null) return this.getExactTimeS();
    while (this.burstEndMs <= this.getExactTimeMs()) {
      this.burstStartMs = this.burstEndMs;
      this.burstEndMs += this.getBurstDurationMs();
    }
    return this.burstStartMs / 1000;
  }

  /** Assumes that the clock runs from now until `audioTimeS`. */
  convertToHostTimeMs(audioTimeS: number): number {
    return this.hostClock.getHostTimeMs() + (audioTimeS - this.getExactTimeS()) * 1000;
  }

  private getExactTimeMs(): number {
    const elapsedMs = this.isRunning ? this.hostClock.getHostTimeMs() - this.baseHostTimeMs : 0;
    return this.baseAudioTimeMs + elapsedMs;
  }
}
