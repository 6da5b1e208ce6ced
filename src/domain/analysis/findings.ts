import { getMaxLoopPointS } from '../practice/loop';
import { clamp } from '../primitives/clamp';
import type { TimeRange } from '../primitives/timeRange';
import type { TakeConditions } from '../take';
import type { TakeAnalysis } from './analyzeTake';
import { findMissedNotes, type MissedNoteFinding } from './findMissedNotes';
import { findOffsetRange, type OffsetRangeFinding } from './findOffsetRange';

/** Half the default hit window. */
const MIN_SUSPECTED_LATENCY_MS = 30;

export type Finding = MissedNoteFinding | OffsetRangeFinding;

/** Returns the errors that repeat across a take. The list is empty when they are only noise. */
export function listFindings({ judgements, offsets, range }: TakeAnalysis): Finding[] {
  const rangeFinding = findOffsetRange(offsets, range);
  return [...findMissedNotes(judgements), ...(rangeFinding === null ? [] : [rangeFinding])];
}

/** Returns true when uncalibrated input latency could explain the misses of the best pass. */
export function isLatencySuspected(
  { latencyProfile }: TakeConditions,
  { statistics, bestJudgement }: TakeAnalysis,
): boolean {
  if (latencyProfile !== null || statistics === null || bestJudgement === null) return false;
  const hasLateMiss = bestJudgement.verdicts.some(
    ({ isHit, offset }) => !isHit && offset !== null && offset.offsetRealMs > 0,
  );
  return hasLateMiss && statistics.real.meanMs >= MIN_SUSPECTED_LATENCY_MS;
}

/** Returns the smallest valid loop around the part of `finding` that lies in `takeRange`. */
export function getFindingLoop(
  { range }: Pick<Finding, 'range'>,
  takeRange: TimeRange,
  videoDurationMs: number,
): { loopStartS: number; loopEndS: number } {
  const startS = Math.floor(Math.max(range.startMs, takeRange.startMs) / 1000);
  const endS = Math.ceil(Math.min(range.endMs, takeRange.endMs) / 1000);
  const loopEndS = clamp(endS, 1, getMaxLoopPointS(videoDurationMs));
  return { loopStartS: clamp(startS, 0, loopEndS - 1), loopEndS };
}
