import { getBeatIntervalMs, type BeatGrid } from '../../beatGrid';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { getFramePosition, type RhythmFeatures } from '../features/rhythmFeatures';
import { BAND_COUNT, FRAME_INTERVAL_MS } from '../features/SpectrumAnalyzer';
import { findPeakIndexes } from '../signal/findPeakIndexes';
import { getContrast } from './getContrast';

const HALF_BEATS_PER_BAR = 8;
/** A beat, half a bar and a bar. */
const SPANS_HALF_BEATS = [2, 4, HALF_BEATS_PER_BAR];
const PEAK_RADIUS_HALF_BEATS = 2;

/** Returns, at each half beat from `grid.firstBeatMs`, each band's sum of earlier levels. */
function* accumulateLevels(features: RhythmFeatures, grid: BeatGrid): SlicedTask<Float64Array[]> {
  const halfBeatFrameCount = getBeatIntervalMs(grid.bpm) / 2 / FRAME_INTERVAL_MS;
  const cumulativeLevels: Float64Array[] = [];
  const levelSums = new Float64Array(BAND_COUNT);
  // A frame starts half an interval before its center.
  let position = getFramePosition(features, grid.firstBeatMs) + 0.5;
  for (let frameIndex = 0; frameIndex < features.spectralFlux.length; frameIndex += 1) {
    const levels = features.bandLevels.subarray(frameIndex * BAND_COUNT);
    if (position < frameIndex + 1) {
      const fraction = position - frameIndex;
      cumulativeLevels.push(levelSums.map((sum, bandIndex) => sum + fraction * levels[bandIndex]));
      position += halfBeatFrameCount;
      yield;
    }
    for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex += 1) {
      levelSums[bandIndex] += levels[bandIndex];
    }
  }
  return cumulativeLevels;
}

/** Returns, at each half beat, the spectral distance between the spans after and before it. */
function* computeDistances(
  cumulativeLevels: Float64Array[],
  spanHalfBeats: number,
): SlicedTask<Float32Array> {
  const distances = new Float32Array(cumulativeLevels.length);
  for (let index = spanHalfBeats; index < distances.length - spanHalfBeats; index += 1) {
    const start = cumulativeLevels[index - spanHalfBeats];
    const middle = cumulativeLevels[index];
    const end = cumulativeLevels[index + spanHalfBeats];
    let squaredDistance = 0;
    for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex += 1) {
      squaredDistance += (end[bandIndex] - 2 * middle[bandIndex] + start[bandIndex]) ** 2;
    }
    distances[index] = Math.sqrt(squaredDistance);
    yield;
  }
  return distances;
}

/**
 * Returns a contrast in [-1, 1] that is positive when the sound changes on a beat of `grid` more
 * than on an off-beat. Chords and instruments change on beats, whereas an off-beat hi-hat or bass
 * line is the same before and after, however loud it is.
 */
export function* measureSpectralChange(
  features: RhythmFeatures,
  grid: BeatGrid,
): SlicedTask<number> {
  const cumulativeLevels = yield* accumulateLevels(features, grid);
  let contrastSum = 0;
  for (const spanHalfBeats of SPANS_HALF_BEATS) {
    const distances = yield* computeDistances(cumulativeLevels, spanHalfBeats);
    const barProfile = new Array<number>(HALF_BEATS_PER_BAR).fill(0);
    for (const index of yield* findPeakIndexes(distances, PEAK_RADIUS_HALF_BEATS)) {
      barProfile[index % HALF_BEATS_PER_BAR] += distances[index];
    }
    const beatChange = Math.max(...barProfile.filter((_, index) => index % 2 === 0));
    const offBeatChange = Math.max(...barProfile.filter((_, index) => index % 2 === 1));
    contrastSum += getContrast(beatChange, offBeatChange);
  }
  return contrastSum / SPANS_HALF_BEATS.length;
}
