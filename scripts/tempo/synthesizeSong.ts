import { getBeatTimeMs } from '../../src/domain/beatGrid';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../src/domain/tempo/features/sampleRate';
import { sampleSine } from '../assets/audio/signal';
import { SeededRandom } from '../SeededRandom';

interface SongOptions {
  bpm: number;
  firstBeatMs: number;
  durationMs: number;
  beatsPerBar: number;
  kickGain: number;
  chordGain: number;
  hiHatGain: number;
  /** Positions within each beat. */
  hiHatOffsetsBeats: number[];
}

const DEFAULT_OPTIONS: SongOptions = {
  bpm: 150,
  firstBeatMs: 1000,
  durationMs: 12_000,
  beatsPerBar: 4,
  kickGain: 0.4,
  chordGain: 0.1,
  hiHatGain: 0.1,
  hiHatOffsetsBeats: [0, 0.5],
};

const CHORD_ROOTS_HZ = [220, 175, 262, 196];
const MAJOR_TRIAD_RATIOS = [1, 5 / 4, 3 / 2];

function convertToSampleCount(durationMs: number): number {
  return Math.round((durationMs * ANALYSIS_SAMPLE_RATE_HZ) / 1000);
}

/** Samples `getAmplitude` at ANALYSIS_SAMPLE_RATE_HZ. */
export function renderSignal(
  durationMs: number,
  getAmplitude: (timeS: number) => number,
): Float32Array {
  return new Float32Array(convertToSampleCount(durationMs)).map((_, index) =>
    getAmplitude(index / ANALYSIS_SAMPLE_RATE_HZ),
  );
}

/** Returns silence until `firstBeatMs`, then a kick on each beat, hi-hats and a chord per bar. */
export function synthesizeSong(overrides: Partial<SongOptions> = {}): Float32Array {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const random = new SeededRandom(1);
  const hiHat = renderSignal(50, (timeS) => random.sampleUniform(-1, 1) * Math.exp(-100 * timeS));
  const kick = renderSignal(
    150,
    (timeS) => (sampleSine(60, timeS) + random.sampleUniform(-0.2, 0.2)) * Math.exp(-35 * timeS),
  );
  const chords = CHORD_ROOTS_HZ.map((rootHz) =>
    renderSignal(
      1200,
      (timeS) =>
        MAJOR_TRIAD_RATIOS.reduce((sum, ratio) => sum + sampleSine(rootHz * ratio, timeS), 0) *
        (1 - timeS / 1.2),
    ),
  );

  const samples = new Float32Array(convertToSampleCount(options.durationMs));
  function addSound(sound: Float32Array, gain: number, beatPosition: number): void {
    const startIndex = convertToSampleCount(getBeatTimeMs(options, beatPosition));
    const sampleCount = Math.min(sound.length, samples.length - startIndex);
    for (let index = 0; index < sampleCount; index += 1)
      samples[startIndex + index] += gain * sound[index];
  }

  for (let beatIndex = 0; getBeatTimeMs(options, beatIndex) < options.durationMs; beatIndex += 1) {
    addSound(kick, options.kickGain, beatIndex);
    for (const offsetBeats of options.hiHatOffsetsBeats)
      addSound(hiHat, options.hiHatGain, beatIndex + offsetBeats);
    const barIndex = beatIndex / options.beatsPerBar;
    if (Number.isInteger(barIndex))
      addSound(chords[barIndex % chords.length], options.chordGain, beatIndex);
  }
  return samples;
}
