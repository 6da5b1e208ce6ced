import { getLoopRange, type LoopPoints } from '../practice/loop';
import { convertToVideoMs } from '../practice/speed';
import { getTimeExtent } from '../primitives/timedItems';
import { expandRange, type TimeRange } from '../primitives/timeRange';
import type { ReferenceChart } from '../reference/referenceChart';
import type { TakeConditions, TakePass } from '../take';
import { getInputLatencyVideoMs, getMatchWindowVideoMs, type CorrectedEvent } from './passTiming';

/** Time allowed for moving a hand between the pad and the Record or Stop button. */
const BUTTON_MARGIN_REAL_MS = 2000;

/** Returns the note times that an event of `pass` can match. */
export function getMatchableRange(pass: TakePass): TimeRange {
  return expandRange(pass, getMatchWindowVideoMs(pass));
}

/**
 * Returns the part of `pass` inside the loop, which is empty if the pass ended in the pre-roll. An
 * edge within the match window of A or B counts as that loop point.
 */
export function getScoredRange(loop: LoopPoints, pass: TakePass): TimeRange {
  const loopRange = getLoopRange(loop) ?? pass;
  const windowVideoMs = getMatchWindowVideoMs(pass);
  const startMs =
    pass.startMs - windowVideoMs <= loopRange.startMs ? loopRange.startMs : pass.startMs;
  const endMs = pass.endMs + windowVideoMs >= loopRange.endMs ? loopRange.endMs : pass.endMs;
  return { startMs, endMs: Math.max(startMs, endMs) };
}

/** Returns true when `pass` spans the loop, or without a loop every note of a non-empty `chart`. */
export function spansRequiredRange(
  loop: LoopPoints,
  pass: TakePass,
  chart: ReferenceChart,
): boolean {
  const requiredRange = getRequiredRange(loop, chart);
  const { startMs, endMs } = getMatchableRange(pass);
  return startMs <= requiredRange.startMs && endMs >= requiredRange.endMs;
}

/**
 * Returns the note times at which an unplayed note is a miss. The note's whole match window must
 * have been recorded. Where Record or Stop cut the pass short, the range also excludes the notes
 * between that edge and the nearest tap, for up to BUTTON_MARGIN_REAL_MS.
 */
export function getPlayableRange(
  conditions: TakeConditions,
  pass: TakePass,
  events: readonly CorrectedEvent[],
  chart: ReferenceChart,
): TimeRange {
  const windowVideoMs = getMatchWindowVideoMs(pass);
  const marginVideoMs = convertToVideoMs(BUTTON_MARGIN_REAL_MS, pass.speedPct);
  const requiredRange = getRequiredRange(conditions, chart);
  const matchableRange = getMatchableRange(pass);
  const tappedRange = getTimeExtent(events);
  const isEndCut = matchableRange.endMs < requiredRange.endMs;

  let { startMs, endMs } = expandRange(pass, -windowVideoMs);
  // Unlike a loop wrap, a stop loses the taps that the input latency was still delaying.
  if (isEndCut || getLoopRange(conditions) === null) {
    endMs -= Math.max(0, getInputLatencyVideoMs(conditions, pass));
  }
  if (isEndCut) endMs = Math.min(endMs, Math.max(tappedRange.endMs, pass.endMs - marginVideoMs));
  if (matchableRange.startMs > requiredRange.startMs) {
    startMs = Math.max(startMs, Math.min(tappedRange.startMs, pass.startMs + marginVideoMs));
  }
  return { startMs, endMs };
}

function getRequiredRange(loop: LoopPoints, { notes }: ReferenceChart): TimeRange {
  return (
    getLoopRange(loop) ?? {
      startMs: notes[0].videoTimeMs,
      endMs: notes[notes.length - 1].videoTimeMs,
    }
  );
}
