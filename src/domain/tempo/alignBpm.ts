import type { SlicedTask } from '../runInTimeSlices';
import type { TimeRange } from '../timeRange';
import { fitBeatGrid } from './fitBeatGrid';
import { isolateSong } from './isolateSong';
import { refineBpm } from './refineBpm';
import { getDurationMs, type RhythmFeatures } from './rhythmFeatures';

/** Over the whole song, so a grid that is centered on it stays within 10 ms. */
const MAX_DRIFT_MS = 20;

/** Returns the `firstBeatMs` that puts `bpm` on the song's beats. Null unless the fit is confident. */
export function* alignBpm(
  features: RhythmFeatures,
  bpm: number,
  range: TimeRange | null,
): SlicedTask<number | null> {
  const song = yield* isolateSong(features, range);
  if (song === null) return null;

  const songBpm = yield* refineBpm(song, bpm);
  if (Math.abs(songBpm / bpm - 1) * getDurationMs(song) > MAX_DRIFT_MS) return null;

  const { firstBeatMs, isConfident } = yield* fitBeatGrid(song, bpm);
  return isConfident ? firstBeatMs : null;
}
