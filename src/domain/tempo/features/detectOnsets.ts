import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { findPeakIndexes } from '../signal/findPeakIndexes';
import { convertSamplesToMs } from './sampleRate';
import { ENERGY_TO_LEVEL_EXPONENT } from './SpectrumAnalyzer';

/** The start of a sound. Only ratios between strengths have a meaning. */
export interface Onset {
  timeMs: number;
  strength: number;
}

export const BLOCK_SAMPLE_COUNT = 16;
export const BLOCK_INTERVAL_MS = convertSamplesToMs(BLOCK_SAMPLE_COUNT);

const ATTACK_TIME_CONSTANT_MS = 6;
const BACKGROUND_TIME_CONSTANT_MS = 9;
const MIN_ONSET_INTERVAL_MS = 25;
const BLOCKS_PER_STEP = 1024;

function smoothEnergy(smoothedEnergy: number, energy: number, timeConstantMs: number): number {
  return smoothedEnergy + ((energy - smoothedEnergy) * BLOCK_INTERVAL_MS) / timeConstantMs;
}

/**
 * Finds the times at which the level just after most exceeds the level just before.
 * `trebleEnergies` has one value per BLOCK_INTERVAL_MS from `startMs`.
 */
export function* detectOnsets(trebleEnergies: Float32Array, startMs: number): SlicedTask<Onset[]> {
  const rises = new Float32Array(trebleEnergies.length);
  let energyAfter = 0;
  for (let index = rises.length - 1; index >= 0; index -= 1) {
    energyAfter = smoothEnergy(energyAfter, trebleEnergies[index], ATTACK_TIME_CONSTANT_MS);
    rises[index] = energyAfter ** ENERGY_TO_LEVEL_EXPONENT;
    if (index % BLOCKS_PER_STEP === 0) yield;
  }
  // Starting from the first block's level keeps the start of the file from counting as an onset.
  let energyBefore = energyAfter;
  for (let index = 0; index < rises.length; index += 1) {
    rises[index] -= energyBefore ** ENERGY_TO_LEVEL_EXPONENT;
    energyBefore = smoothEnergy(energyBefore, trebleEnergies[index], BACKGROUND_TIME_CONSTANT_MS);
    if (index % BLOCKS_PER_STEP === 0) yield;
  }

  const peakIndexes = yield* findPeakIndexes(rises, MIN_ONSET_INTERVAL_MS / BLOCK_INTERVAL_MS);
  const onsets: Onset[] = [];
  for (const index of peakIndexes) {
    onsets.push({ timeMs: startMs + index * BLOCK_INTERVAL_MS, strength: rises[index] });
    yield;
  }
  return onsets;
}
