import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { sumValues } from '../signal/sumValues';
import type { RhythmFeatures } from './rhythmFeatures';

const SMOOTHING_RADIUS_BINS = 5;
const ONSETS_PER_STEP = 1024;

/** Applies a circular triangular filter. */
function smoothProfile(profile: Float32Array): Float32Array {
  const binCount = profile.length;
  return profile.map((_, binIndex) => {
    let sum = 0;
    for (let offset = 1 - SMOOTHING_RADIUS_BINS; offset < SMOOTHING_RADIUS_BINS; offset += 1) {
      const weight = SMOOTHING_RADIUS_BINS - Math.abs(offset);
      sum += weight * profile[(binIndex + offset + binCount) % binCount];
    }
    return sum;
  });
}

/**
 * Returns the onset strength at each phase of `periodMs` from `startMs`, scaled to a mean of 1. At
 * the true beat interval the onsets coincide in narrow peaks; at any other they spread out.
 */
export function* foldOnsets(
  { startMs, onsets }: RhythmFeatures,
  periodMs: number,
  binWidthMs: number,
): SlicedTask<Float32Array> {
  const binCount = Math.round(periodMs / binWidthMs);
  const strengths = new Float32Array(binCount);
  for (let index = 0; index < onsets.length; index += 1) {
    const { timeMs, strength } = onsets[index];
    strengths[Math.round(((timeMs - startMs) / periodMs) * binCount) % binCount] += strength;
    if (index % ONSETS_PER_STEP === 0) yield;
  }
  const profile = smoothProfile(strengths);
  yield;
  const mean = sumValues(profile) / binCount + Number.EPSILON;
  return profile.map((value) => value / mean);
}
