import type { Subdivision } from './beatGrid';
import type { AudioRoute, LatencyProfile } from './latency/latencyProfile';
import type { NoteType } from './pad/noteStyle';
import type { LoopPoints } from './practice/loop';
import type { TimeRange } from './primitives/timeRange';

/** The settings in force when a recording starts. The loop points are null if the loop was off. */
export interface TakeConditions extends LoopPoints {
  videoId: string;
  /** Speed of the first pass. */
  speedPct: number;
  mirrored: boolean;
  bpm: number | null;
  firstBeatMs: number;
  /** Null selects the subdivision automatically. */
  subdivision: Subdivision | null;
  audioRoute: AudioRoute;
  /** Null when `audioRoute` was not calibrated. */
  latencyProfile: LatencyProfile | null;
}

/** Derived figures, stored so that lists need not load events. Null means nothing was measured. */
export interface TakeSummary {
  meanOffsetVideoMs: number | null;
  meanOffsetRealMs: number | null;
  /** Also null when the taps do not follow the take's BPM. */
  meanAbsoluteOffsetRealMs: number | null;
  /** Highest speed among the complete passes that were a full combo. */
  bestFullComboSpeedPct: number | null;
}

export const EMPTY_TAKE_SUMMARY: TakeSummary = {
  meanOffsetVideoMs: null,
  meanOffsetRealMs: null,
  meanAbsoluteOffsetRealMs: null,
  bestFullComboSpeedPct: null,
};

export interface Take extends TakeConditions, TimeRange {
  id: string;
  name: string;
  createdAt: number;
  eventCount: number;
  summary: TakeSummary;
}

/** One continuous run of video inside a take, at one speed. Its range includes any pre-roll. */
export interface TakePass extends TimeRange {
  passIndex: number;
  speedPct: number;
}

/** The storage row adds `id` and `takeId`. */
export interface TapEvent {
  passIndex: number;
  type: NoteType;
  /** Raw video time of the touch-down. A touch during a loop seek lies outside its pass's range. */
  videoTimeMs: number;
  /** Video time from touch-down to release. */
  durationMs: number;
  /** Touch-down position as fractions of the video rectangle as it was displayed. */
  x: number;
  y: number;
  /** 0 points right and 90 points up. */
  flickAngleDeg: number | null;
  /** False for an event made while paused or just after a speed change; it has no offset. */
  hasValidTiming: boolean;
}

export interface TakeDetail {
  take: Take;
  /** Ordered by `passIndex`. */
  passes: TakePass[];
  /** Ordered by `passIndex`, then `videoTimeMs`. */
  events: TapEvent[];
}
