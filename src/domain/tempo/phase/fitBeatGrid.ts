import type { TempoEstimate } from '../../audio/audioAnalysis';
import { getBeatIntervalMs, getBeatTimeMs, type BeatGrid } from '../../beatGrid';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { getFeatureDurationMs, type RhythmFeatures } from '../features/rhythmFeatures';
import type { Song } from '../isolateSong';
import { findBeatPhase } from './findBeatPhase';
import { hasConsistentParts } from './hasConsistentParts';
import { measureGridFit } from './measureGridFit';

const MIN_OFF_BEAT_MARGIN = 0.3;
/** Below this, attacks are too soft or too loosely played to position a grid within 10 ms. */
const MIN_OVERALL_FIT = 0.5;
const MIN_WINDOW_FIT_RATIO = 0.15;
/** Shorter audio reaches the minimums by chance more easily, so they are raised for it. */
const FULL_EVIDENCE_DURATION_MS = 30_000;
const ON_BEAT_TOLERANCE_MS = 10;

/** Returns the first of two beats in a row with strong onsets. One alone can be a menu sound. */
function* findFirstAudibleBeatMs({ onsets }: RhythmFeatures, grid: BeatGrid): SlicedTask<number> {
  const meanStrength = onsets.reduce((sum, { strength }) => sum + strength, 0) / onsets.length;
  let previousBeatIndex: number | null = null;
  for (const { timeMs, strength } of onsets) {
    const beatIndex = Math.round((timeMs - grid.firstBeatMs) / getBeatIntervalMs(grid.bpm));
    const isOnBeat = Math.abs(timeMs - getBeatTimeMs(grid, beatIndex)) <= ON_BEAT_TOLERANCE_MS;
    if (isOnBeat && beatIndex >= 0 && strength >= meanStrength) {
      if (previousBeatIndex === beatIndex - 1) return getBeatTimeMs(grid, previousBeatIndex);
      previousBeatIndex = beatIndex;
    }
    yield;
  }
  return grid.firstBeatMs;
}

/** Positions a grid of `bpm` on the audio, and decides whether it can be trusted throughout. */
export function* fitBeatGrid(song: Song, bpm: number): SlicedTask<TempoEstimate> {
  const { grid, offBeatMargin } = yield* findBeatPhase(song, bpm);
  const { overallFit, minWindowFit } = yield* measureGridFit(song, grid);
  const evidenceRatio = Math.min(1, getFeatureDurationMs(song) / FULL_EVIDENCE_DURATION_MS);

  const isOnBeat = offBeatMargin * Math.sqrt(evidenceRatio) >= MIN_OFF_BEAT_MARGIN;
  const isPrecise = overallFit * evidenceRatio >= MIN_OVERALL_FIT;
  const isSteady = minWindowFit >= overallFit * MIN_WINDOW_FIT_RATIO;
  return {
    bpm,
    firstBeatMs: Math.round(yield* findFirstAudibleBeatMs(song, grid)),
    isConfident: isOnBeat && isPrecise && isSteady && (yield* hasConsistentParts(song, grid)),
  };
}
