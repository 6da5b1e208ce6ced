import { getBeatIntervalMs } from '../../beatGrid';
import type { SlicedTask } from '../../primitives/runInTimeSlices';
import { FRAME_INTERVAL_MS } from '../features/SpectrumAnalyzer';

interface TripletTempo {
  bpm: number;
  /** The accent of its beats, relative to those of the straight tempo. */
  accentRatio: number;
}

/** Three beats also divide into four beats of three sixteenths, or two beats of three eighths. */
const CYCLE_BEAT_COUNT = 3;
const TRIPLET_BEAT_COUNTS = [4, 2];
/** About one bin per frame, and divisible by each beat count. */
const BIN_COUNT = 48;
/** Songs in straight time rarely exceed this. */
const MIN_ACCENT_RATIO = 1.15;
const FRAMES_PER_STEP = 512;

/** Returns the accent at each phase of a cycle of CYCLE_BEAT_COUNT beats. */
function* foldAccents(spectralFlux: Float32Array, bpm: number): SlicedTask<number[]> {
  const cycleFrameCount = (CYCLE_BEAT_COUNT * getBeatIntervalMs(bpm)) / FRAME_INTERVAL_MS;
  const squaredSums = new Array<number>(BIN_COUNT).fill(0);
  const frameCounts = new Array<number>(BIN_COUNT).fill(0);
  for (let index = 1; index < spectralFlux.length; index += 1) {
    const binIndex = Math.round((index / cycleFrameCount) * BIN_COUNT) % BIN_COUNT;
    squaredSums[binIndex] += (spectralFlux[index - 1] + spectralFlux[index]) ** 2;
    frameCounts[binIndex] += 1;
    if (index % FRAMES_PER_STEP === 0) yield;
  }
  return squaredSums.map((sum, binIndex) => Math.sqrt(sum / Math.max(frameCounts[binIndex], 1)));
}

/**
 * Returns the weakest accent of `beatCount` evenly spaced beats, at the phase that maximizes it.
 */
function getPulseAccent(accents: readonly number[], beatCount: number): number {
  const beatBinCount = BIN_COUNT / beatCount;
  const weakestAccents = Array.from({ length: beatBinCount }, (_, phaseIndex) =>
    Math.min(...accents.filter((_, binIndex) => binIndex % beatBinCount === phaseIndex)),
  );
  return Math.max(...weakestAccents);
}

/**
 * Even triplets repeat like the sixteenths or eighths of another tempo, but are accented in groups
 * of three. Returns the tempo of those groups, or null when the song is in straight time at `bpm`.
 */
export function* findTripletTempo(
  spectralFlux: Float32Array,
  bpm: number,
): SlicedTask<TripletTempo | null> {
  const accents = yield* foldAccents(spectralFlux, bpm);
  const straightAccent = getPulseAccent(accents, CYCLE_BEAT_COUNT);
  const candidates = TRIPLET_BEAT_COUNTS.map((beatCount) => ({
    bpm: (bpm * beatCount) / CYCLE_BEAT_COUNT,
    accentRatio: getPulseAccent(accents, beatCount) / straightAccent,
  }));
  return candidates.find(({ accentRatio }) => accentRatio >= MIN_ACCENT_RATIO) ?? null;
}
