/** An interval of video time. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}
