import type { ClockFilter } from './ClockFilter';

/** `'waiting'`: playback is intended, but a seek, a start or a stall holds the position. */
export type ClockState = 'paused' | 'waiting' | 'running';

/** `'state'` is a change of ClockState alone. Every other cause begins a new pass. */
export type SegmentCause = 'seek' | 'speed' | 'state';

/** An interval of host time with one linear mapping to video time. It lasts until the next. */
export interface ClockSegment {
  state: ClockState;
  cause: SegmentCause;
  speedPct: number;
  /** When `speedPct` was requested. */
  speedChangeHostTimeMs: number;
  startHostTimeMs: number;
  startVideoTimeMs: number;
  /** Video time at which the previous segment ended. Differs from the start after a seek. */
  previousVideoTimeMs: number;
  /** Constant unless `state` is `'running'`. It gains accuracy while the segment lasts. */
  mapping: ClockFilter;
}
