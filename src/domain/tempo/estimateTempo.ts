import type { TempoEstimate } from '../audioAnalysis';
import type { SlicedTask } from '../runInTimeSlices';
import type { TimeRange } from '../timeRange';
import { estimateCoarseTempo } from './estimateCoarseTempo';
import { fitBeatGrid } from './fitBeatGrid';
import { isolateSong } from './isolateSong';
import { refineBpm } from './refineBpm';
import type { RhythmFeatures } from './rhythmFeatures';

/** In standard errors of an autocorrelation. Noise and speech score below 2. */
const MIN_PERIODICITY_Z_SCORE = 3;

/** Returns the beat grid of `range`, or of all the audio if it is null. Null without a beat. */
export function* estimateTempo(
  features: RhythmFeatures,
  range: TimeRange | null,
): SlicedTask<TempoEstimate | null> {
  const song = yield* isolateSong(features, range);
  if (song === null) return null;

  const { bpm, periodicity, alternativeBpms } = yield* estimateCoarseTempo(song.spectralFlux);
  if (periodicity * Math.sqrt(song.spectralFlux.length) < MIN_PERIODICITY_Z_SCORE) return null;

  const estimate = yield* fitBeatGrid(song, yield* refineBpm(song, bpm));
  return { ...estimate, isConfident: estimate.isConfident && alternativeBpms.length === 0 };
}
