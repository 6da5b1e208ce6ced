import { getGridOffsetVideoMs, type BeatGrid } from '../../beatGrid';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { estimateCoarseTempo, isOctaveEquivalent } from '../bpm/estimateCoarseTempo';
import { getFeatureDurationMs } from '../features/rhythmFeatures';
import type { Song } from '../isolateSong';
import { findBeatPhase } from './findBeatPhase';

/** A part at another tempo that is longer than this fraction of the song can be a second song. */
const MAX_MENU_DURATION_RATIO = 0.7;
const MAX_PHASE_DIFFERENCE_MS = 10;

/**
 * Returns whether each other part is a menu or continues on `grid`. A song continues on its grid
 * after a rest, but not after the game was paused or restarted.
 */
export function* hasConsistentParts(song: Song, grid: BeatGrid): SlicedTask<boolean> {
  for (const part of song.otherParts) {
    const { bpm } = yield* estimateCoarseTempo(part.spectralFlux);
    if (isOctaveEquivalent(bpm, grid.bpm)) {
      const { firstBeatMs } = (yield* findBeatPhase(part, grid.bpm)).grid;
      const phaseDifferenceMs = getGridOffsetVideoMs(grid, firstBeatMs, 1);
      if (Math.abs(phaseDifferenceMs) > MAX_PHASE_DIFFERENCE_MS) return false;
    } else if (getFeatureDurationMs(part) > getFeatureDurationMs(song) * MAX_MENU_DURATION_RATIO) {
      return false;
    }
  }
  return true;
}
