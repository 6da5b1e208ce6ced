import { getLoopRange, type LoopPoints } from '../loop';
import { MATCH_WINDOW_REAL_MS } from '../noteMatching';
import { convertToVideoMs } from '../speed';
import type { TakeConditions, TakePass, TapEvent } from '../take';
import type { TimeRange } from '../timeRange';

/** A TakeDetail, or a recording that is not stored yet. */
export interface RecordedTake {
  take: TakeConditions;
  passes: readonly TakePass[];
  events: readonly TapEvent[];
}

/** An event in the coordinates of the reference notes. */
export interface CorrectedEvent {
  event: TapEvent;
  pass: TakePass;
  /** Video time with the input latency subtracted. */
  videoTimeMs: number;
  /** Fraction of the unmirrored video's width. */
  x: number;
}

export function getInputLatencyVideoMs(conditions: TakeConditions, pass: TakePass): number {
  return convertToVideoMs(conditions.latencyProfile?.inputLatencyMs ?? 0, pass.speedPct);
}

export function getMatchWindowVideoMs(pass: TakePass): number {
  return convertToVideoMs(MATCH_WINDOW_REAL_MS, pass.speedPct);
}

/**
 * Returns the part of `pass` inside the loop, which is empty if the pass ended in the pre-roll. An
 * edge within the match window of A or B counts as that loop point.
 */
export function getScoredRange(loop: LoopPoints, pass: TakePass): TimeRange {
  const loopRange = getLoopRange(loop) ?? pass;
  const windowMs = getMatchWindowVideoMs(pass);
  const startMs = pass.startMs - windowMs <= loopRange.startMs ? loopRange.startMs : pass.startMs;
  const endMs = pass.endMs + windowMs >= loopRange.endMs ? loopRange.endMs : pass.endMs;
  return { startMs, endMs: Math.max(startMs, endMs) };
}

export function correctEvents(
  conditions: TakeConditions,
  pass: TakePass,
  passEvents: readonly TapEvent[],
): CorrectedEvent[] {
  const latencyVideoMs = getInputLatencyVideoMs(conditions, pass);
  return passEvents.map((event) => ({
    event,
    pass,
    videoTimeMs: event.videoTimeMs - latencyVideoMs,
    x: conditions.mirrored ? 1 - event.x : event.x,
  }));
}

export function groupByPassIndex<Item extends { passIndex: number }>(
  items: readonly Item[],
): Map<number, Item[]> {
  const groups = new Map<number, Item[]>();
  for (const item of items) {
    const group = groups.get(item.passIndex);
    if (group === undefined) groups.set(item.passIndex, [item]);
    else group.push(item);
  }
  return groups;
}
