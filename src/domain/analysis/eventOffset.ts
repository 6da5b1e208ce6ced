import type { NoteType } from '../pad/noteStyle';
import { convertToRealMs } from '../practice/speed';
import type { CorrectedEvent } from './passTiming';

/** One scored event. A negative offset is early. */
export interface EventOffset {
  passIndex: number;
  type: NoteType;
  /** As stored, which is when a replay shows the event. */
  videoTimeMs: number;
  /** As stored, so it tells which hand played the event. */
  x: number;
  /** Video time of the matched note or the nearest grid line. */
  targetTimeMs: number;
  /** False for an unsnapped note, and for a grid that the taps do not follow. */
  isTargetExact: boolean;
  offsetVideoMs: number;
  offsetRealMs: number;
}

export type OffsetDirection = 'early' | 'onTime' | 'late';

/** Offsets up to this size, about half a frame at 60 Hz, are displayed as on time. */
export const ON_TIME_WINDOW_MS = 8;

export function getOffsetDirection(offsetMs: number): OffsetDirection {
  if (Math.round(Math.abs(offsetMs)) <= ON_TIME_WINDOW_MS) return 'onTime';
  return offsetMs < 0 ? 'early' : 'late';
}

export function createEventOffset(
  { event, pass, videoTimeMs }: CorrectedEvent,
  targetTimeMs: number,
  isTargetExact: boolean,
): EventOffset {
  const offsetVideoMs = videoTimeMs - targetTimeMs;
  return {
    passIndex: pass.passIndex,
    type: event.type,
    videoTimeMs: event.videoTimeMs,
    x: event.x,
    targetTimeMs,
    isTargetExact,
    offsetVideoMs,
    offsetRealMs: convertToRealMs(offsetVideoMs, pass.speedPct),
  };
}
