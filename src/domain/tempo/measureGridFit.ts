import { getBeatIntervalMs } from '../beatGrid';
import type { SlicedTask } from '../runInTimeSlices';
import { foldOnsets, getBinIndex } from './foldOnsets';
import { getDurationMs, type RhythmFeatures } from './rhythmFeatures';
import { sumValues } from './sumValues';

/** A fit is how much more often onsets recur at their phase of the beat than by chance (0). */
interface GridFit {
  overallFit: number;
  /** The lowest fit of any WINDOW_DURATION_S. It is near 0 across a tempo change or a pause. */
  minWindowFit: number;
}

const BIN_WIDTH_MS = 2;
const WINDOW_DURATION_S = 8;
/** A window with weaker onsets than this fraction of the mean has no beat to contradict the grid. */
const MIN_WINDOW_WEIGHT_RATIO = 0.25;

export function* measureGridFit(features: RhythmFeatures, bpm: number): SlicedTask<GridFit> {
  const beatIntervalMs = getBeatIntervalMs(bpm);
  const profile = yield* foldOnsets(features, beatIntervalMs, BIN_WIDTH_MS);

  // Both hold one sum for each second.
  const weights = new Float32Array(Math.ceil(getDurationMs(features) / 1000));
  const weightedFits = new Float32Array(weights.length);
  for (const { timeMs, strength } of features.onsets) {
    const elapsedMs = timeMs - features.startMs;
    const fit = profile[getBinIndex(elapsedMs, beatIntervalMs, profile.length)] - 1;
    // Squaring lets attacks outweigh the many small ripples of sustained sounds.
    const weight = strength * strength;
    weights[Math.floor(elapsedMs / 1000)] += weight;
    weightedFits[Math.floor(elapsedMs / 1000)] += weight * fit;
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
