import type { ReferenceChart } from '../reference/referenceChart';
import type { TakeDetail, TakeSummary } from '../take';
import { analyzeTake } from './analyzeTake';

export function summarizeTake(
  detail: TakeDetail,
  chart: ReferenceChart,
  hitWindowRealMs: number,
): TakeSummary {
  const { basis, statistics, bestJudgement } = analyzeTake(detail, chart, hitWindowRealMs);
  // A full combo counts only when the reference notes cover the whole take.
  const isFullyJudged = basis.kind === 'reference' && !basis.isPartial;
  // Offsets from a wrong BPM do not measure accuracy, so the trend across takes excludes them.
  const isComparable = statistics !== null && !(basis.kind === 'grid' && basis.isBpmMismatch);
  return {
    meanOffsetVideoMs: statistics?.video.meanMs ?? null,
    meanOffsetRealMs: statistics?.real.meanMs ?? null,
    meanAbsoluteOffsetRealMs: isComparable ? statistics.real.meanAbsoluteMs : null,
    bestFullComboSpeedPct:
      isFullyJudged && bestJudgement?.isFullCombo ? bestJudgement.speedPct : null,
  };
}
