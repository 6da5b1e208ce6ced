import { MATCH_WINDOW_REAL_MS } from '../noteMatching';
import { convertToVideoMs } from '../practice/speed';
import type { TakeConditions, TakePass, TapEvent } from '../take';
import { applyMirror } from '../video';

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
    x: applyMirror(event.x, conditions.mirrored),
  }));
}

type ReplayPosition = Pick<TapEvent, 'passIndex' | 'videoTimeMs'>;

export function compareReplayOrder(left: ReplayPosition, right: ReplayPosition): number {
  return left.passIndex - right.passIndex || left.videoTimeMs - right.videoTimeMs;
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
