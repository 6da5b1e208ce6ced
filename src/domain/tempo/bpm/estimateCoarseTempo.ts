import { getBeatIntervalMs } from '../../beatGrid';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { FRAME_INTERVAL_MS } from '../features/SpectrumAnalyzer';
import { interpolateValue } from '../signal/interpolateValue';
import { autocorrelateFlux } from './autocorrelateFlux';

interface TempoCandidate {
  bpm: number;
  /** Mean autocorrelation over the metrical levels; near 0 without a beat. */
  periodicity: number;
}

interface CoarseTempo extends TempoCandidate {
  /** Tempos, other than the half and double of `bpm`, that explain the audio about as well. */
  alternativeBpms: number[];
}

/** One octave, which holds most rhythm game songs and the half or double of the others. */
const MIN_SEARCH_BPM = 104.5;
const MAX_SEARCH_BPM = 2 * MIN_SEARCH_BPM;
const SEARCH_STEP_RATIO = 1.0005;
const SAME_TEMPO_TOLERANCE_OCTAVES = 0.02;
const MAX_RUNNER_UP_RATIO = 0.9;
/** Below this ratio of the correlations at one and two beats, every other beat is empty. */
const MIN_BEAT_CORRELATION_RATIO = 0.2;

/** The intervals at which music repeats, from a sixteenth note to four bars. */
const METRICAL_LEVELS_BEATS = [1 / 4, 1 / 2, 1, 2, 4, 8, 16];
const MAX_LAG_MS = Math.max(...METRICAL_LEVELS_BEATS) * getBeatIntervalMs(MIN_SEARCH_BPM);

function getCorrelation(correlations: Float32Array, bpm: number, lagBeats: number): number {
  return interpolateValue(correlations, (lagBeats * getBeatIntervalMs(bpm)) / FRAME_INTERVAL_MS);
}

function getPeriodicity(correlations: Float32Array, bpm: number): number {
  const correlationSum = METRICAL_LEVELS_BEATS.reduce(
    (sum, lagBeats) => sum + getCorrelation(correlations, bpm, lagBeats),
    0,
  );
  return correlationSum / METRICAL_LEVELS_BEATS.length;
}

export function isOctaveEquivalent(leftBpm: number, rightBpm: number): boolean {
  const distanceOctaves = Math.log2(leftBpm / rightBpm);
  return Math.abs(distanceOctaves - Math.round(distanceOctaves)) < SAME_TEMPO_TOLERANCE_OCTAVES;
}

function findMostPeriodic(candidates: readonly TempoCandidate[]): TempoCandidate {
  return candidates.reduce((best, next) => (next.periodicity > best.periodicity ? next : best));
}

/**
 * Finds the tempo to about 0.1%. A related tempo, such as 2/3 or 4/5 of the true one, repeats at
 * some metrical levels too, but only the true one repeats at all of them.
 */
export function* estimateCoarseTempo(spectralFlux: Float32Array): SlicedTask<CoarseTempo> {
  const correlations = yield* autocorrelateFlux(
    spectralFlux,
    Math.ceil(MAX_LAG_MS / FRAME_INTERVAL_MS),
  );
  const candidates: TempoCandidate[] = [];
  for (let bpm = MIN_SEARCH_BPM; bpm < MAX_SEARCH_BPM; bpm *= SEARCH_STEP_RATIO) {
    candidates.push({ bpm, periodicity: getPeriodicity(correlations, bpm) });
    yield;
  }
  const { bpm, periodicity } = findMostPeriodic(candidates);
  const runnerUp = findMostPeriodic(
    candidates.filter((candidate) => !isOctaveEquivalent(candidate.bpm, bpm)),
  );
  const alternativeBpms: number[] = [];
  if (runnerUp.periodicity > periodicity * MAX_RUNNER_UP_RATIO) alternativeBpms.push(runnerUp.bpm);

  const hasEveryBeat =
    getCorrelation(correlations, bpm, 1) >=
    getCorrelation(correlations, bpm, 2) * MIN_BEAT_CORRELATION_RATIO;
  const pulseBpm = hasEveryBeat ? bpm : bpm / 2;
  // A very slow pulse can be every third beat of an ordinary tempo.
  if (3 * pulseBpm < MAX_SEARCH_BPM) alternativeBpms.push(3 * pulseBpm);
  return { bpm: pulseBpm, periodicity, alternativeBpms };
}
