import { getBeatIntervalMs, getGridOffsetVideoMs, type BeatGrid } from '../../beatGrid';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { getFeatureDurationMs, type RhythmFeatures } from '../features/rhythmFeatures';
import { sumValues } from '../signal/sumValues';

/** A fit is how much more often onsets fall on beats and off-beats than by chance (0). */
interface GridFit {
  overallFit: number;
  /** The lowest fit of any WINDOW_DURATION_S. It is near 0 across a tempo change or a pause. */
  minWindowFit: number;
}

/** An onset's closeness falls from 1 on a grid line to 0 at this distance. */
const MAX_OFFSET_MS = 12;
const WINDOW_DURATION_S = 8;
/** A window with weaker onsets than this fraction of the mean is a break without a beat. */
const MIN_WINDOW_WEIGHT_RATIO = 0.25;

export function* measureGridFit(features: RhythmFeatures, grid: BeatGrid): SlicedTask<GridFit> {
  const chanceCloseness = MAX_OFFSET_MS / (getBeatIntervalMs(grid.bpm) / 2);

  // Both hold one sum for each second.
  const weights = new Float32Array(Math.ceil(getFeatureDurationMs(features) / 1000));
  const weightedFits = new Float32Array(weights.length);
  for (const { timeMs, strength } of features.onsets) {
    const closeness = Math.max(
      0,
      1 - Math.abs(getGridOffsetVideoMs(grid, timeMs, 2)) / MAX_OFFSET_MS,
    );
    const elapsedS = Math.floor((timeMs - features.startMs) / 1000);
    // Squaring lets attacks outweigh the many weak onsets within sustained sounds.
    const weight = strength * strength;
    weights[elapsedS] += weight;
    weightedFits[elapsedS] += weight * (closeness / chanceCloseness - 1);
    yield;
  }

  const totalWeight = sumValues(weights) + Number.EPSILON;
  const overallFit = sumValues(weightedFits) / totalWeight;
  const minWindowWeight =
    (totalWeight / weights.length) * WINDOW_DURATION_S * MIN_WINDOW_WEIGHT_RATIO;
  let minWindowFit = overallFit;
  for (let endS = WINDOW_DURATION_S; endS <= weights.length; endS += 1) {
    const weight = sumValues(weights.subarray(endS - WINDOW_DURATION_S, endS));
    const weightedFit = sumValues(weightedFits.subarray(endS - WINDOW_DURATION_S, endS));
    if (weight >= minWindowWeight) minWindowFit = Math.min(minWindowFit, weightedFit / weight);
    yield;
  }
  return { overallFit, minWindowFit };
}
