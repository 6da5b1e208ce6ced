import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import type { CancelTimer, HostClock } from '../../src/services/HostClock';

const START_UNIX_TIME_MS = Date.UTC(2027, 0, 8, 12);

interface Timer {
  dueHostTimeMs: number;
  isNative: boolean;
  callback: () => void;
}

/** Starts at host time 0, which is 2027-01-08 12:00 UTC, and moves only when advanced. */
export class FakeHostClock implements HostClock {
  private hostTimeMs = 0;
  private readonly timers = new Set<Timer>();

  /** `getTimerLatenessMs` is added to the delay of each timer. */
  constructor(public getTimerLatenessMs: () => number = () => 0) {}

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  getHostTimeMs(): number {
    return this.hostTimeMs;
  }

  getUnixTimeMs(): number {
    return START_UNIX_TIME_MS + Math.floor(this.hostTimeMs);
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const dueHostTimeMs = this.hostTimeMs + Math.max(0, delayMs) + this.getTimerLatenessMs();
    return this.addTimer({ dueHostTimeMs, isNative: false, callback });
  }

  /** Simulates work on a native thread: it is never late, and runs during `blockThread`. */
  startNativeTimer(delayMs: number, callback: () => void): CancelTimer {
    return this.addTimer({ dueHostTimeMs: this.hostTimeMs + delayMs, isNative: true, callback });
  }

  /** Lets time pass without running JS timers, as a synchronous native call does. */
  blockThread(durationMs: number): void {
    const endHostTimeMs = this.hostTimeMs + durationMs;
    while (this.runNextTimer(endHostTimeMs, (timer) => timer.isNative));
  }

  /** Runs the timers that become due, in order. */
  advanceTime(durationMs: number): void {
    const endHostTimeMs = this.hostTimeMs + durationMs;
    while (this.runNextTimer(endHostTimeMs));
  }

  /** Also settles pending promises before the first timer and after each one. */
  async advanceTimeAsync(durationMs: number): Promise<void> {
    const endHostTimeMs = this.hostTimeMs + durationMs;
    do {
      await flushMicrotasks();
    } while (this.runNextTimer(endHostTimeMs));
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Returns false, and moves to `endHostTimeMs`, when no timer is due by then. */
  private runNextTimer(
    endHostTimeMs: number,
    isEligible: (timer: Timer) => boolean = () => true,
  ): boolean {
    let nextTimer: Timer | null = null;
    for (const timer of this.timers) {
      if (!isEligible(timer)) continue;
      if (nextTimer === null || timer.dueHostTimeMs < nextTimer.dueHostTimeMs) nextTimer = timer;
    }
    if (nextTimer === null || nextTimer.dueHostTimeMs > endHostTimeMs) {
      this.hostTimeMs = Math.max(this.hostTimeMs, endHostTimeMs);
      return false;
    }
    this.timers.delete(nextTimer);
    this.hostTimeMs = Math.max(this.hostTimeMs, nextTimer.dueHostTimeMs);
    nextTimer.callback();
    return true;
  }
}
