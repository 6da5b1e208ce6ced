import { getBeatIntervalMs } from '../../beatGrid';
import { roundBpm } from '../../bpm';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { foldOnsets } from '../features/foldOnsets';
import { getFeatureDurationMs, type RhythmFeatures } from '../features/rhythmFeatures';

/** The coarse tempo is off by less than this fraction. */
const COARSE_ERROR_RATIO = 0.002;
/** Widens the search for short audio, whose coarse tempo is less precise. */
const EXTRA_STEP_COUNT = 2;
const COARSE_BIN_WIDTH_MS = 4;
const FINE_BIN_WIDTH_MS = 1;
/** Neighboring candidates drift apart by this many bins over the whole audio. */
const STEP_DRIFT_BIN_COUNT = 2;
/** Most songs have a whole BPM, so one that folds nearly as sharply as the best is preferred. */
const MIN_WHOLE_BPM_SHARPNESS_RATIO = 0.9;

/** Returns the variance of the folded onsets. */
function* measureSharpness(
  features: RhythmFeatures,
  bpm: number,
  binWidthMs: number,
): SlicedTask<number> {
  const profile = yield* foldOnsets(features, getBeatIntervalMs(bpm), binWidthMs);
  return profile.reduce((sum, value) => sum + (value - 1) ** 2, 0) / profile.length;
}

/** Returns the tempo near `coarseBpm` at which the onsets fold most sharply, to two decimals. */
export function* refineBpm(features: RhythmFeatures, coarseBpm: number): SlicedTask<number> {
  let best = { bpm: coarseBpm, sharpness: 0 };
  let radiusBpm = coarseBpm * COARSE_ERROR_RATIO;
  for (const binWidthMs of [COARSE_BIN_WIDTH_MS, FINE_BIN_WIDTH_MS]) {
    const stepBpm =
      (coarseBpm * STEP_DRIFT_BIN_COUNT * binWidthMs) / getFeatureDurationMs(features);
    const stepCount = Math.ceil(radiusBpm / stepBpm) + EXTRA_STEP_COUNT;
    const centerBpm = best.bpm;
    best = { bpm: centerBpm, sharpness: 0 };
    for (let stepIndex = -stepCount; stepIndex <= stepCount; stepIndex += 1) {
      const bpm = centerBpm + stepIndex * stepBpm;
      const sharpness = yield* measureSharpness(features, bpm, binWidthMs);
      if (sharpness > best.sharpness) best = { bpm, sharpness };
    }
    radiusBpm = stepBpm;
  }

  const wholeBpm = Math.round(best.bpm);
  const wholeBpmSharpness = yield* measureSharpness(features, wholeBpm, FINE_BIN_WIDTH_MS);
  return wholeBpmSharpness >= best.sharpness * MIN_WHOLE_BPM_SHARPNESS_RATIO
    ? wholeBpm
    : roundBpm(best.bpm);
}
