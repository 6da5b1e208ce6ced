import type { TempoEstimate } from '../audio/audioAnalysis';
import type { SlicedTask } from '../primitives/runInTimeSlices';
import type { TimeRange } from '../primitives/timeRange';
import { estimateBpm } from './bpm/estimateBpm';
import type { RhythmFeatures } from './features/rhythmFeatures';
import { isolateSong } from './isolateSong';
import { fitBeatGrid } from './phase/fitBeatGrid';

/** Returns the beat grid of `range`, or of all the audio if it is null. Null without a beat. */
export function* estimateTempo(
  features: RhythmFeatures,
  range: TimeRange | null,
): SlicedTask<TempoEstimate | null> {
  const song = yield* isolateSong(features, range);
  if (song === null) return null;

  const tempo = yield* estimateBpm(song);
  if (tempo === null) return null;

  const estimate = yield* fitBeatGrid(song, tempo.bpm);
  return { ...estimate, isConfident: estimate.isConfident && tempo.alternativeBpms.length === 0 };
}
