/** An interval of video time. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** The start is inclusive and the end exclusive. */
export function containsTime(range: TimeRange, videoTimeMs: number): boolean {
  return videoTimeMs >= range.startMs && videoTimeMs < range.endMs;
}
