import { convertToSampleCount } from './signal';

type BiquadCoefficients = readonly [b0: number, b1: number, b2: number, a1: number, a2: number];

/** The two K-weighting stages of ITU-R BS.1770 at 48 kHz. */
const SHELF_STAGE: BiquadCoefficients = [
  1.53512486, -2.69169619, 1.19839281, -1.69065929, 0.73248077,
];
const HIGHPASS_STAGE: BiquadCoefficients = [1, -2, 1, -1.99004745, 0.99007225];
const LUFS_OFFSET_DB = -0.691;

/** Hearing integrates over about 200 ms. The standard's 400 ms underrates short sounds. */
const WINDOW_S = 0.2;

function applyBiquad(
  samples: Float32Array,
  [b0, b1, b2, a1, a2]: BiquadCoefficients,
): Float32Array {
  let firstState = 0;
  let secondState = 0;
  return samples.map((input) => {
    const output = b0 * input + firstState;
    firstState = b1 * input - a1 * output + secondState;
    secondState = b2 * input - a2 * output;
    return output;
  });
}

/** Returns the K-weighted loudness of the first 200 ms of mono, 48 kHz `samples`. */
export function measureLoudnessLufs(samples: Float32Array): number {
  const windowLength = convertToSampleCount(WINDOW_S);
  const shelved = applyBiquad(samples.subarray(0, windowLength), SHELF_STAGE);
  const energy = applyBiquad(shelved, HIGHPASS_STAGE).reduce((sum, sample) => sum + sample ** 2, 0);
  return LUFS_OFFSET_DB + 10 * Math.log10(energy / windowLength);
}

export function normalizeLoudness(samples: Float32Array, targetLufs: number): Float32Array {
  const gain = 10 ** ((targetLufs - measureLoudnessLufs(samples)) / 20);
  return samples.map((sample) => sample * gain);
}
