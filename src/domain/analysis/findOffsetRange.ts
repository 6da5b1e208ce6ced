import { getMean } from '../primitives/statistics';
import { containsTime, type TimeRange } from '../primitives/timeRange';
import type { EventOffset } from './eventOffset';
import { groupByPassIndex } from './passTiming';

const BIN_DURATION_MS = 500;
const MAX_RANGE_DURATION_MS = 8000;
/** Required both inside and outside a range. */
const MIN_OFFSET_COUNT = 8;
const MIN_DIFFERENCE_REAL_MS = 15;
const MIN_T_STATISTIC = 3.3;
/** Added to the largest score that noise is expected to reach among all tested ranges. */
const T_STATISTIC_MARGIN = 0.4;
/** Keeps the score finite when the offsets have no deviation. */
const MIN_VARIANCE_MS2 = 1;
const MIN_AFFECTED_DIFFERENCE_FRACTION = 0.5;

/** A range that is played earlier or later than the rest of the take. */
export interface OffsetRangeFinding {
  kind: 'offsetRange';
  range: TimeRange;
  /** Mean offset inside the range minus the mean outside it. Negative is earlier. */
  differenceRealMs: number;
  /** Passes in which at least half of that difference appears. */
  affectedPassCount: number;
  passCount: number;
}

interface OffsetBin extends TimeRange {
  count: number;
  sumMs: number;
}

interface RangeScore extends TimeRange {
  meanMs: number;
  differenceMs: number;
  /** Absolute value of `differenceMs` in standard errors. */
  tStatistic: number;
}

/**
 * Returns the range that differs most significantly from the rest, or null if noise explains it.
 */
export function findOffsetRange(
  allOffsets: readonly EventOffset[],
  takeRange: TimeRange,
): OffsetRangeFinding | null {
  const offsets = allOffsets.filter((offset) => offset.isTargetExact);
  const maxDurationMs = Math.min(MAX_RANGE_DURATION_MS, (takeRange.endMs - takeRange.startMs) / 2);
  const scores = scoreRanges(offsets, maxDurationMs);
  // The largest of n normal variables is near sqrt(2 ln n), so a long take needs more evidence.
  const minTStatistic = Math.max(
    MIN_T_STATISTIC,
    Math.sqrt(2 * Math.log(scores.length + 1)) + T_STATISTIC_MARGIN,
  );
  const significantScores = scores.filter(
    ({ differenceMs, tStatistic }) =>
      tStatistic >= minTStatistic && Math.abs(differenceMs) >= MIN_DIFFERENCE_REAL_MS,
  );
  if (significantScores.length === 0) return null;

  const { startMs, endMs, differenceMs } = significantScores.reduce(selectHigherScore);
  const range = { startMs, endMs };
  const passDifferencesMs = [...groupByPassIndex(offsets).values()].flatMap(
    (passOffsets) => getRangeDifferenceMs(passOffsets, range) ?? [],
  );
  return {
    kind: 'offsetRange',
    range,
    differenceRealMs: differenceMs,
    affectedPassCount: passDifferencesMs.filter(
      (valueMs) => valueMs / differenceMs >= MIN_AFFECTED_DIFFERENCE_FRACTION,
    ).length,
    passCount: passDifferencesMs.length,
  };
}

/** Runs a two-sample t-test between each run of bins and all other offsets. */
function scoreRanges(offsets: readonly EventOffset[], maxDurationMs: number): RangeScore[] {
  const bins = buildBins(offsets);
  const totalCount = offsets.length;
  const totalSumMs = bins.reduce((sum, bin) => sum + bin.sumMs, 0);
  const totalSumOfSquares = offsets.reduce(
    (sum, { offsetRealMs }) => sum + (offsetRealMs - totalSumMs / totalCount) ** 2,
    0,
  );

  const scores: RangeScore[] = [];
  bins.forEach(({ startMs }, startIndex) => {
    let count = 0;
    let sumMs = 0;
    for (let index = startIndex; index < bins.length; index += 1) {
      const bin = bins[index];
      if (bin.endMs - startMs > maxDurationMs) break;
      count += bin.count;
      sumMs += bin.sumMs;
      const otherCount = totalCount - count;
      if (count < MIN_OFFSET_COUNT || otherCount < MIN_OFFSET_COUNT) continue;

      const meanMs = sumMs / count;
      const differenceMs = meanMs - (totalSumMs - sumMs) / otherCount;
      const explainedSumOfSquares = (differenceMs * differenceMs * count * otherCount) / totalCount;
      const variance = (totalSumOfSquares - explainedSumOfSquares) / (totalCount - 2);
      const tStatistic = Math.sqrt(explainedSumOfSquares / Math.max(variance, MIN_VARIANCE_MS2));
      scores.push({ startMs, endMs: bin.endMs, meanMs, differenceMs, tStatistic });
    }
  });
  return scores;
}

/** Returns the non-empty bins, ordered by time. */
function buildBins(offsets: readonly EventOffset[]): OffsetBin[] {
  const bins = new Map<number, OffsetBin>();
  for (const { targetTimeMs, offsetRealMs } of offsets) {
    const startMs = Math.floor(targetTimeMs / BIN_DURATION_MS) * BIN_DURATION_MS;
    const bin = bins.get(startMs) ?? {
      startMs,
      endMs: startMs + BIN_DURATION_MS,
      count: 0,
      sumMs: 0,
    };
    bin.count += 1;
    bin.sumMs += offsetRealMs;
    bins.set(startMs, bin);
  }
  return [...bins.values()].sort((left, right) => left.startMs - right.startMs);
}

/** A range and its complement score equally. Of those two, the less accurate one is selected. */
function selectHigherScore(left: RangeScore, right: RangeScore): RangeScore {
  const scoreDifference = right.tStatistic - left.tStatistic;
  const isTie = Math.abs(scoreDifference) < 1e-6;
  const isRightHigher = isTie
    ? Math.abs(right.meanMs) > Math.abs(left.meanMs)
    : scoreDifference > 0;
  return isRightHigher ? right : left;
}

function getRangeDifferenceMs(offsets: readonly EventOffset[], range: TimeRange): number | null {
  const getMeanMs = (isInside: boolean): number | null =>
    getMean(
      offsets
        .filter((offset) => containsTime(range, offset.targetTimeMs) === isInside)
        .map((offset) => offset.offsetRealMs),
    );
  const insideMeanMs = getMeanMs(true);
  const outsideMeanMs = getMeanMs(false);
  return insideMeanMs === null || outsideMeanMs === null ? null : insideMeanMs - outsideMeanMs;
}
