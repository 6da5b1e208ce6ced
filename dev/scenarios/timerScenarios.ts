import type { Scenario } from './Scenario';

/** Shorter timers drive playback and gestures. */
const MIN_FROZEN_DELAY_MS = 600;

export const TIMER_SCENARIOS: Record<string, Scenario> = {
  // Keeps a notice or a countdown on screen, and the slow operation of a later scenario pending.
  'frozen-timers': ({ hostClock }) => ({
    hostClock: {
      ...hostClock,
      startTimer: (delayMs, callback) =>
        delayMs < MIN_FROZEN_DELAY_MS ? hostClock.startTimer(delayMs, callback) : () => {},
    },
  }),
};
