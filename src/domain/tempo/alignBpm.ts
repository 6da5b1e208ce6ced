import { getBeatIntervalMs, getGridOffsetVideoMs } from '../beatGrid';
import type { SlicedTask } from '../primitives/runInTimeSlices';
import type { TimeRange } from '../primitives/timeRange';
import { estimateBpm } from './bpm/estimateBpm';
import { isOctaveEquivalent } from './bpm/estimateCoarseTempo';
import { refineBpm } from './bpm/refineBpm';
import { getFeatureDurationMs, type RhythmFeatures } from './features/rhythmFeatures';
import { isolateSong } from './isolateSong';
import { findBeatPhase } from './phase/findBeatPhase';
import { fitBeatGrid } from './phase/fitBeatGrid';

/** Drift over the whole song. A grid that is centered on the song then stays within 10 ms. */
const MAX_DRIFT_MS = 20;

/** Returns the `firstBeatMs` that puts `bpm` on the song's beats; null without a confident fit. */
export function* alignBpm(
  features: RhythmFeatures,
  bpm: number,
  range: TimeRange | null,
): SlicedTask<number | null> {
  const song = yield* isolateSong(features, range);
  if (song === null) return null;
  const tempo = yield* estimateBpm(song);
  if (tempo === null) return null;

  // Onsets also fold sharply at 2/3 or 4/3 of the tempo, though those beats are not the song's.
  const relatedBpm = [tempo.bpm, ...tempo.alternativeBpms].find((candidateBpm) =>
    isOctaveEquivalent(bpm, candidateBpm),
  );
  if (relatedBpm === undefined) return null;

  // At half tempo the off-beat is a beat too, so a slower `bpm` is fitted at the song's own octave.
  const tempoRatio = 2 ** Math.max(0, Math.round(Math.log2(relatedBpm / bpm)));
  const fittedBpm = bpm * tempoRatio;
  const songBpm = yield* refineBpm(song, fittedBpm);
  if (Math.abs(songBpm / fittedBpm - 1) * getFeatureDurationMs(song) > MAX_DRIFT_MS) return null;

  const { firstBeatMs, isConfident } = yield* fitBeatGrid(song, fittedBpm);
  if (!isConfident) return null;

  // A slower `bpm` skips some of the song's beats, so it starts on one that is accented.
  const { grid } = yield* findBeatPhase(song, bpm);
  const offsetMs = getGridOffsetVideoMs(grid, firstBeatMs, 1);
  const songBeatMs = getBeatIntervalMs(fittedBpm);
  const skippedBeatCount = (tempoRatio - Math.round(offsetMs / songBeatMs)) % tempoRatio;
  return Math.round(firstBeatMs + skippedBeatCount * songBeatMs);
}
