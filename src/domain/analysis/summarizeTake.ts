import { getLoopRange } from '../loop';
import type { ReferenceChart } from '../referenceChart';
import type { TakeSummary } from '../take';
import { analyzeTake } from './analyzeTake';
import { coversRange } from './chartQueries';
import type { RecordedTake } from './passTiming';

export function summarizeTake(
  recordedTake: RecordedTake,
  chart: ReferenceChart,
  hitWindowRealMs: number,
): TakeSummary {
  const { basis, statistics, bestJudgement } = analyzeTake(recordedTake, chart, hitWindowRealMs);
  // A full combo on notes that describe only part of the loop is no record for that loop.
  const loopRange = getLoopRange(recordedTake.take);
  const isLoopCovered = loopRange === null || coversRange(chart, loopRange);
  // Offsets from a wrong BPM say nothing about accuracy, so they stay out of the trend.
  const isComparable = statistics !== null && !(basis.kind === 'grid' && basis.isBpmMismatch);
  return {
    meanOffsetVideoMs: statistics?.video.meanMs ?? null,
    meanOffsetRealMs: statistics?.real.meanMs ?? null,
    meanAbsoluteOffsetRealMs: isComparable ? statistics.real.meanAbsoluteMs : null,
    bestFullComboSpeedPct:
      isLoopCovered && bestJudgement?.isFullCombo ? bestJudgement.speedPct : null,
  };
}
