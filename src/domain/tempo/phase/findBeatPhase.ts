import { getBeatIntervalMs, type BeatGrid } from '../../beatGrid';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { foldOnsets } from '../features/foldOnsets';
import type { RhythmFeatures } from '../features/rhythmFeatures';
import { findPeakIndexes } from '../signal/findPeakIndexes';
import { correctSwingPhase } from './correctSwingPhase';
import { getContrast } from './getContrast';
import { measureAccent } from './measureAccent';
import { measureSpectralChange } from './measureSpectralChange';

interface BeatPhase {
  /** Its first beat is the earliest one in the audio. */
  grid: BeatGrid;
  /** The evidence for this grid over the one half a beat away; 0 means none. */
  offBeatMargin: number;
}

const BIN_WIDTH_MS = 1;
/** Weaker peaks of the folded onsets than this fraction of the strongest are not candidates. */
const MIN_PEAK_RATIO = 0.5;
/** Accent contrasts are typically a third of spectral change contrasts. */
const ACCENT_WEIGHT = 3;

/** Returns the times, within the audio's first half beat, at which onsets recur each half beat. */
function* findOnsetPhasesMs(features: RhythmFeatures, halfBeatMs: number): SlicedTask<number[]> {
  const profile = yield* foldOnsets(features, halfBeatMs, BIN_WIDTH_MS);
  const binCount = profile.length;
  const minStrength = Math.max(...profile) * MIN_PEAK_RATIO;
  // The profile is circular, so its peaks are those of the middle of three copies.
  const repeatedProfile = Float32Array.of(...profile, ...profile, ...profile);
  const peakIndexes = yield* findPeakIndexes(repeatedProfile, binCount / 4);
  return peakIndexes
    .map((index) => index - binCount)
    .filter((binIndex) => binIndex >= 0 && binIndex < binCount && profile[binIndex] >= minStrength)
    .map((binIndex) => features.startMs + (binIndex / binCount) * halfBeatMs);
}

/**
 * Positions the beats of `bpm`. Onsets give the exact times of the half beats, accents rule out
 * the sixteenths between them, and accents and spectral change choose the beat over the off-beat.
 */
export function* findBeatPhase(features: RhythmFeatures, bpm: number): SlicedTask<BeatPhase> {
  const halfBeatMs = getBeatIntervalMs(bpm) / 2;
  let best = { firstBeatMs: features.startMs, beatAccent: 0, offBeatAccent: 0 };
  for (const firstBeatMs of yield* findOnsetPhasesMs(features, halfBeatMs)) {
    const beatAccent = yield* measureAccent(features, { bpm, firstBeatMs });
    const offBeatAccent = yield* measureAccent(features, {
      bpm,
      firstBeatMs: firstBeatMs + halfBeatMs,
    });
    if (beatAccent + offBeatAccent > best.beatAccent + best.offBeatAccent) {
      best = { firstBeatMs, beatAccent, offBeatAccent };
    }
  }

  const { firstBeatMs, beatAccent, offBeatAccent } = best;
  const changeContrast = yield* measureSpectralChange(features, { bpm, firstBeatMs });
  const margin = ACCENT_WEIGHT * getContrast(beatAccent, offBeatAccent) + changeContrast;
  const grid = { bpm, firstBeatMs: margin >= 0 ? firstBeatMs : firstBeatMs + halfBeatMs };
  return { grid: yield* correctSwingPhase(features, grid), offBeatMargin: Math.abs(margin) };
}
