import type { SlicedTask } from '../../primitives/runInTimeSlices';
import type { RhythmFeatures } from '../features/rhythmFeatures';
import { estimateCoarseTempo } from './estimateCoarseTempo';
import { findTripletTempo } from './findTripletTempo';
import { refineBpm } from './refineBpm';

interface BpmEstimate {
  bpm: number;
  /** Tempos, other than the half and double of `bpm`, that explain the audio about as well. */
  alternativeBpms: number[];
}

/** In standard errors of an autocorrelation. Noise and speech score below 2. */
const MIN_PERIODICITY_Z_SCORE = 3;
/** Below this, syncopation is the likelier cause of accents in groups of three. */
const MIN_TRIPLET_ACCENT_RATIO = 1.5;

/** Returns null when the audio has no beat. */
export function* estimateBpm(features: RhythmFeatures): SlicedTask<BpmEstimate | null> {
  const { spectralFlux } = features;
  const { bpm: coarseBpm, periodicity, alternativeBpms } = yield* estimateCoarseTempo(spectralFlux);
  if (periodicity * Math.sqrt(spectralFlux.length) < MIN_PERIODICITY_Z_SCORE) return null;

  const bpm = yield* refineBpm(features, coarseBpm);
  const tripletTempo = yield* findTripletTempo(spectralFlux, bpm);
  if (tripletTempo === null) return { bpm, alternativeBpms };
  // A waltz has the same accents, so neither tempo is certain.
  return tripletTempo.accentRatio >= MIN_TRIPLET_ACCENT_RATIO
    ? { bpm: yield* refineBpm(features, tripletTempo.bpm), alternativeBpms: [bpm] }
    : { bpm, alternativeBpms: [tripletTempo.bpm] };
}
