import { SeededRandom } from '../../SeededRandom';

export const SAMPLE_RATE_HZ = 48_000;

/** Returns one sample. It can hold state, so call it once for each sample, in order. */
export type Signal = (timeS: number) => number;

type Filter = (input: number, cutoffHz: number) => number;

export function convertToSampleCount(durationS: number): number {
  return Math.round(durationS * SAMPLE_RATE_HZ);
}

export function renderSignal(signal: Signal, durationS: number): Float32Array {
  return Float32Array.from({ length: convertToSampleCount(durationS) }, (_, index) =>
    signal(index / SAMPLE_RATE_HZ),
  );
}

/** Adds `source` to `destination` from `startS`. Samples past the end are dropped. */
export function mixSamples(
  destination: Float32Array,
  source: Float32Array,
  startS: number,
  gain: number,
): void {
  const target = destination.subarray(convertToSampleCount(startS));
  const sampleCount = Math.min(source.length, target.length);
  for (let index = 0; index < sampleCount; index++) target[index] += source[index] * gain;
}

/** Fades the last `fadeS` linearly, so that the final sample is 0. */
export function applyFadeOut(samples: Float32Array, fadeS: number): Float32Array {
  const fadeSampleCount = convertToSampleCount(fadeS);
  return samples.map(
    (sample, index) => sample * Math.min(1, (samples.length - 1 - index) / fadeSampleCount),
  );
}

export function sampleSine(frequencyHz: number, timeS: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeS);
}

/** Samples a sine whose frequency approaches `endHz` exponentially. */
export function sampleSweep(
  startHz: number,
  endHz: number,
  timeConstantS: number,
  timeS: number,
): number {
  const sweptCycles = (startHz - endHz) * timeConstantS * (1 - sampleDecay(timeConstantS, timeS));
  return Math.sin(2 * Math.PI * (endHz * timeS + sweptCycles));
}

export function sampleDecay(timeConstantS: number, timeS: number): number {
  return timeS < 0 ? 0 : Math.exp(-timeS / timeConstantS);
}

/** Samples a sawtooth whose step is smoothed (PolyBLEP) to suppress aliasing. */
export function sampleSawtooth(frequencyHz: number, timeS: number): number {
  const phase = (frequencyHz * timeS + 0.5) % 1;
  const samplesFromStep = (Math.min(phase, 1 - phase) * SAMPLE_RATE_HZ) / frequencyHz;
  const correction = Math.max(0, 1 - samplesFromStep) ** 2;
  return 2 * phase - 1 + (phase < 0.5 ? correction : -correction);
}

export function createNoise(seed: number): () => number {
  const random = new SeededRandom(seed);
  return () => random.sampleUniform(-1, 1);
}

/** Returns a trapezoidal state-variable filter, which stays stable while its cutoff moves. */
export function createFilter(type: 'lowpass' | 'bandpass' | 'highpass', quality = 0.707): Filter {
  const damping = 1 / quality;
  let bandState = 0;
  let lowState = 0;
  return (input, cutoffHz) => {
    const gain = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
    const high = (input - (damping + gain) * bandState - lowState) / (1 + gain * (gain + damping));
    const band = gain * high + bandState;
    const low = gain * band + lowState;
    bandState = band + gain * high;
    lowState = low + gain * band;
    if (type === 'bandpass') return band * damping;
    return type === 'lowpass' ? low : high;
  };
}

type ResonantMode = readonly [frequencyHz: number, amplitude: number, decayS: number];

/** Models a struck object as a sum of decaying sines. */
export function createResonator(modes: readonly ResonantMode[]): Signal {
  return (timeS) =>
    modes.reduce(
      (sum, [frequencyHz, amplitude, decayS]) =>
        sum + amplitude * sampleSine(frequencyHz, timeS) * sampleDecay(decayS, timeS),
      0,
    );
}
