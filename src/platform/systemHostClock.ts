import type { HostClock } from '../services/HostClock';

export const systemHostClock: HostClock = {
  getHostTimeMs: () => performance.now(),
  getUnixTimeMs: () => Date.now(),
  startTimer(delayMs, callback) {
    // setTimeout truncates a fractional delay, which would fire early.
    const timerId = setTimeout(callback, Math.max(0, Math.ceil(delayMs)));
    return () => clearTimeout(timerId);
  },
};
