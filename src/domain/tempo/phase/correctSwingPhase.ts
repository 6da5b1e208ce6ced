import { getBeatIntervalMs, getBeatTimeMs, type BeatGrid } from '../../beatGrid';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { foldOnsets } from '../features/foldOnsets';
import type { RhythmFeatures } from '../features/rhythmFeatures';
import { measureAccent } from './measureAccent';

const BIN_WIDTH_MS = 1;
const MIN_SHORT_NOTE_BEATS = 0.29;
const MAX_SHORT_NOTE_BEATS = 0.43;
/** Positions after the short note that the long note covers. Straight time accents one of them. */
const LONG_NOTE_POSITIONS_BEATS = [1 / 2, 2 / 3, 3 / 4];
/** Minimum accent of the long note, relative to the short note. */
const MIN_SHORT_NOTE_ACCENT_RATIO = 0.3;
/** Minimum accent of the long note, relative to each of LONG_NOTE_POSITIONS_BEATS. */
const MIN_COVERED_ACCENT_RATIO = 1.5;

/**
 * Returns the time in the audio's first beat of the strongest onsets one short note after `grid`.
 */
function* findLongNoteTimeMs(features: RhythmFeatures, grid: BeatGrid): SlicedTask<number> {
  const beatMs = getBeatIntervalMs(grid.bpm);
  const profile = yield* foldOnsets(features, beatMs, BIN_WIDTH_MS);
  const gridPhaseBeats = (grid.firstBeatMs - features.startMs) / beatMs;
  const strengths = profile.map((strength, binIndex) => {
    const delayBeats = (binIndex / profile.length - gridPhaseBeats + 1) % 1;
    const isCandidate = delayBeats >= MIN_SHORT_NOTE_BEATS && delayBeats <= MAX_SHORT_NOTE_BEATS;
    return isCandidate ? strength : -Infinity;
  });
  return features.startMs + (strengths.indexOf(Math.max(...strengths)) / profile.length) * beatMs;
}

/**
 * Swing divides a beat into a long and a short note, and often accents the short one. If `grid` is
 * on the short note, returns it moved to the long one.
 */
export function* correctSwingPhase(features: RhythmFeatures, grid: BeatGrid): SlicedTask<BeatGrid> {
  const { bpm } = grid;
  const longNoteGrid = { bpm, firstBeatMs: yield* findLongNoteTimeMs(features, grid) };
  let minAccent = (yield* measureAccent(features, grid)) * MIN_SHORT_NOTE_ACCENT_RATIO;
  for (const positionBeats of LONG_NOTE_POSITIONS_BEATS) {
    const firstBeatMs = getBeatTimeMs(grid, positionBeats);
    const coveredAccent = yield* measureAccent(features, { bpm, firstBeatMs });
    minAccent = Math.max(minAccent, coveredAccent * MIN_COVERED_ACCENT_RATIO);
  }
  return (yield* measureAccent(features, longNoteGrid)) > minAccent ? longNoteGrid : grid;
}
