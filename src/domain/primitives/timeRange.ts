/** An interval of video time. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** The start is inclusive and the end exclusive. */
export function containsTime(range: TimeRange, videoTimeMs: number): boolean {
  return videoTimeMs >= range.startMs && videoTimeMs < range.endMs;
}

export function expandRange({ startMs, endMs }: TimeRange, marginMs: number): TimeRange {
  return { startMs: startMs - marginMs, endMs: endMs + marginMs };
}

/** Returns the smallest range that contains all of `ranges`; 0 to 0 ms when there are none. */
export function getEnclosingRange(ranges: readonly TimeRange[]): TimeRange {
  if (ranges.length === 0) return { startMs: 0, endMs: 0 };
  return {
    startMs: ranges.reduce((minMs, { startMs }) => Math.min(minMs, startMs), Infinity),
    endMs: ranges.reduce((maxMs, { endMs }) => Math.max(maxMs, endMs), -Infinity),
  };
}
