import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { BAND_COUNT } from './SpectrumAnalyzer';

/** Limits the gain of a nearly empty band, as a fraction of the mean level of all bands. */
const MIN_BAND_LEVEL_RATIO = 0.25;
const FRAMES_PER_STEP = 64;

function* computeBandGains(bandLevels: Float32Array, frameCount: number): SlicedTask<Float64Array> {
  const meanLevels = new Float64Array(BAND_COUNT);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex += 1) {
      meanLevels[bandIndex] += bandLevels[frameIndex * BAND_COUNT + bandIndex] / frameCount;
    }
    if (frameIndex % FRAMES_PER_STEP === 0) yield;
  }
  const overallLevel = meanLevels.reduce((sum, level) => sum + level, Number.EPSILON) / BAND_COUNT;
  return meanLevels.map((level) => 1 / Math.max(level, overallLevel * MIN_BAND_LEVEL_RATIO));
}

/**
 * Returns each frame's mean increase of band level, as a fraction of the band's mean level. The
 * result does not depend on volume, and a loud off-beat bass does not outweigh the other bands.
 */
export function* computeSpectralFlux(bandLevels: Float32Array): SlicedTask<Float32Array> {
  const frameCount = bandLevels.length / BAND_COUNT;
  const bandGains = yield* computeBandGains(bandLevels, frameCount);
  const spectralFlux = new Float32Array(frameCount);
  for (let frameIndex = 1; frameIndex < frameCount; frameIndex += 1) {
    let increaseSum = 0;
    for (let bandIndex = 0; bandIndex < BAND_COUNT; bandIndex += 1) {
      const index = frameIndex * BAND_COUNT + bandIndex;
      const increase = bandLevels[index] - bandLevels[index - BAND_COUNT];
      if (increase > 0) increaseSum += increase * bandGains[bandIndex];
    }
    spectralFlux[frameIndex] = increaseSum / BAND_COUNT;
    if (frameIndex % FRAMES_PER_STEP === 0) yield;
  }
  return spectralFlux;
}
