export type CancelTimer = () => void;

export interface HostClock {
  /** Monotonic, on the same base as touch timestamps. */
  getHostTimeMs(): number;
  getUnixTimeMs(): number;
  /** Calls `callback` once, no sooner than `delayMs` from now. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}
