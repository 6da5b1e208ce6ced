import type { TimeRange } from '../../domain/primitives/timeRange';

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Formats whole elapsed seconds: `2:18`, or `1:02:18` from one hour. */
export function formatDuration(durationMs: number): string {
  const totalS = Math.floor(Math.max(durationMs, 0) / 1000);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = padNumber(totalS % 60, 2);
  return hours > 0 ? `${hours}:${padNumber(minutes, 2)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a range as `1:09–1:23`. */
export function formatTimeRange({ startMs, endMs }: TimeRange): string {
  return `${formatDuration(startMs)}–${formatDuration(endMs)}`;
}

/** Returns the first `digitCount` decimals of the second, truncated as `formatDuration` is. */
export function formatSecondFraction(timeMs: number, digitCount: number): string {
  return padNumber(Math.floor(timeMs) % 1000, 3).slice(0, digitCount);
}
