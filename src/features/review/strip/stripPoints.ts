import {
  getPlotXPt,
  getPlotYPt,
  type PlotScale,
} from '../../../components/results/offsetPlotGeometry';
import type { TakeAnalysis } from '../../../domain/analysis/analyzeTake';
import { compareReplayOrder } from '../../../domain/analysis/passTiming';

/** A dot or a cross that the user can select. */
export interface StripPoint {
  passIndex: number;
  videoTimeMs: number;
  /** Null for a missed note. */
  offsetVideoMs: number | null;
}

interface PlotPosition {
  xPt: number;
  yPt: number;
}

/** Returns the points in replay order. */
export function listStripPoints({ offsets, judgements }: TakeAnalysis): StripPoint[] {
  const misses = judgements.flatMap(({ passIndex, verdicts }) =>
    verdicts
      .filter(({ isHit }) => !isHit)
      .map(({ note }) => ({ passIndex, videoTimeMs: note.videoTimeMs, offsetVideoMs: null })),
  );
  return [...offsets, ...misses].sort(compareReplayOrder);
}

export function getPointPosition(point: StripPoint, scale: PlotScale): PlotPosition {
  return {
    xPt: getPlotXPt(scale, point.videoTimeMs),
    yPt: getPlotYPt(scale, point.offsetVideoMs ?? scale.limitMs),
  };
}

export function findNearestPoint(
  points: readonly StripPoint[],
  scale: PlotScale,
  touch: PlotPosition,
): StripPoint | null {
  let nearestPoint: StripPoint | null = null;
  let nearestDistancePt = Infinity;
  for (const point of points) {
    const { xPt, yPt } = getPointPosition(point, scale);
    const distancePt = Math.hypot(xPt - touch.xPt, yPt - touch.yPt);
    if (distancePt < nearestDistancePt) {
      nearestPoint = point;
      nearestDistancePt = distancePt;
    }
  }
  return nearestPoint;
}
