import type { NoteType } from '../pad/noteStyle';
import { clamp } from '../primitives/clamp';
import { getMean, getMeanAbsolute, getStandardDeviation } from '../primitives/statistics';
import type { EventOffset } from './eventOffset';

const AXIS_LIMITS_MS = [60, 120, 240, 480, 960, 1500];
/** Share of the offsets that may exceed the axis limit, so that outliers do not flatten a chart. */
const MAX_CLIPPED_FRACTION = 0.02;
const HISTOGRAM_BIN_COUNT_PER_SIDE = 10;

export type Side = 'left' | 'right';

interface OffsetFigures {
  meanMs: number;
  meanAbsoluteMs: number;
  standardDeviationMs: number;
}

export interface OffsetStatistics {
  count: number;
  video: OffsetFigures;
  real: OffsetFigures;
}

export interface HistogramBin {
  centerVideoMs: number;
  count: number;
}

export interface OffsetBreakdown {
  /** Equal bins centered on 0 ms. The outermost two include every larger offset. */
  histogram: HistogramBin[];
  bySide: Record<Side, OffsetStatistics | null>;
  byNoteType: Record<NoteType, OffsetStatistics | null>;
}

export function getSide(x: number): Side {
  return x < 0.5 ? 'left' : 'right';
}

export function getOffsetStatistics(offsets: readonly EventOffset[]): OffsetStatistics | null {
  const video = getOffsetFigures(offsets.map((offset) => offset.offsetVideoMs));
  const real = getOffsetFigures(offsets.map((offset) => offset.offsetRealMs));
  return video === null || real === null ? null : { count: offsets.length, video, real };
}

export function getOffsetBreakdown(offsets: readonly EventOffset[]): OffsetBreakdown {
  const getSideStatistics = (side: Side): OffsetStatistics | null =>
    getOffsetStatistics(offsets.filter((offset) => getSide(offset.x) === side));
  const getTypeStatistics = (type: NoteType): OffsetStatistics | null =>
    getOffsetStatistics(offsets.filter((offset) => offset.type === type));
  return {
    histogram: buildHistogram(offsets),
    bySide: { left: getSideStatistics('left'), right: getSideStatistics('right') },
    byNoteType: {
      tap: getTypeStatistics('tap'),
      hold: getTypeStatistics('hold'),
      flick: getTypeStatistics('flick'),
    },
  };
}

/** Returns the largest absolute video-time offset that a chart of `offsets` displays. */
export function getOffsetAxisLimitMs(offsets: readonly EventOffset[]): number {
  const isLargeEnough = (limitMs: number): boolean =>
    offsets.filter((offset) => Math.abs(offset.offsetVideoMs) > limitMs).length <=
    offsets.length * MAX_CLIPPED_FRACTION;
  return AXIS_LIMITS_MS.find(isLargeEnough) ?? Math.max(...AXIS_LIMITS_MS);
}

function getOffsetFigures(offsetsMs: readonly number[]): OffsetFigures | null {
  const meanMs = getMean(offsetsMs);
  const meanAbsoluteMs = getMeanAbsolute(offsetsMs);
  const standardDeviationMs = getStandardDeviation(offsetsMs);
  if (meanMs === null || meanAbsoluteMs === null || standardDeviationMs === null) return null;
  return { meanMs, meanAbsoluteMs, standardDeviationMs };
}

function buildHistogram(offsets: readonly EventOffset[]): HistogramBin[] {
  const centerIndex = HISTOGRAM_BIN_COUNT_PER_SIDE;
  const binWidthMs = getOffsetAxisLimitMs(offsets) / HISTOGRAM_BIN_COUNT_PER_SIDE;
  const bins = Array.from({ length: 2 * centerIndex + 1 }, (_, index) => ({
    centerVideoMs: (index - centerIndex) * binWidthMs,
    count: 0,
  }));
  for (const { offsetVideoMs } of offsets) {
    const index = centerIndex + Math.round(offsetVideoMs / binWidthMs);
    bins[clamp(index, 0, bins.length - 1)].count += 1;
  }
  return bins;
}
