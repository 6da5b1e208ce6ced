import { getBeatIntervalMs, getBeatTimeMs, type BeatGrid } from '../../beatGrid';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import {
  getFeatureDurationMs,
  getFramePosition,
  type RhythmFeatures,
} from '../features/rhythmFeatures';
import { interpolateValue } from '../signal/interpolateValue';

/** Returns the root mean square of the spectral flux on the beats of `grid`. */
export function* measureAccent(features: RhythmFeatures, grid: BeatGrid): SlicedTask<number> {
  const beatCount = Math.floor(getFeatureDurationMs(features) / getBeatIntervalMs(grid.bpm));
  let squaredFluxSum = 0;
  for (let beatIndex = 0; beatIndex < beatCount; beatIndex += 1) {
    const position = getFramePosition(features, getBeatTimeMs(grid, beatIndex));
    // Frames overlap, so an attack raises the level over two of them.
    const flux =
      interpolateValue(features.spectralFlux, position - 0.25) +
      interpolateValue(features.spectralFlux, position + 0.75);
    squaredFluxSum += flux * flux;
    yield;
  }
  return Math.sqrt(squaredFluxSum / Math.max(beatCount, 1));
}
