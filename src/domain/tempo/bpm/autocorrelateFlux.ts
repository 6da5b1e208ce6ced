import type { SlicedTask } from '../../primitives/runInTimeSlices';

/** About 0.2 s on each side: short enough that loudness changes do not correlate. */
const LOCAL_MEAN_RADIUS = 8;
/** About 6 s. */
const BLOCK_FRAME_COUNT = 256;
const FRAMES_PER_STEP = 256;

function getLocalMean(values: Float32Array, centerIndex: number): number {
  let sum = 0;
  for (let offset = -LOCAL_MEAN_RADIUS; offset <= LOCAL_MEAN_RADIUS; offset += 1) {
    sum += values[centerIndex + offset];
  }
  return sum / (2 * LOCAL_MEAN_RADIUS + 1);
}

function sumLaggedProducts(values: Float32Array, lag: number): number {
  const { length } = values;
  let sum = 0;
  for (let index = lag; index < length; index += 1) sum += values[index] * values[index - lag];
  return sum;
}

function* computeDeviations(spectralFlux: Float32Array): SlicedTask<Float32Array> {
  // The square root keeps a few loud accents from hiding the quieter subdivisions.
  const compressedFlux = new Float32Array(spectralFlux.length);
  for (let index = 0; index < spectralFlux.length; index += 1) {
    compressedFlux[index] = Math.sqrt(spectralFlux[index]);
    if (index % FRAMES_PER_STEP === 0) yield;
  }
  const deviations = new Float32Array(spectralFlux.length);
  for (let index = LOCAL_MEAN_RADIUS; index < deviations.length - LOCAL_MEAN_RADIUS; index += 1) {
    deviations[index] = compressedFlux[index] - getLocalMean(compressedFlux, index);
    if (index % FRAMES_PER_STEP === 0) yield;
  }
  return deviations;
}

/** Gives each block the same weight, so that a short, percussive menu cannot outweigh the song. */
function* normalizeBlocks(deviations: Float32Array): SlicedTask<void> {
  for (let startIndex = 0; startIndex < deviations.length; startIndex += BLOCK_FRAME_COUNT) {
    const block = deviations.subarray(startIndex, startIndex + BLOCK_FRAME_COUNT);
    const rootMeanSquare = Math.sqrt(sumLaggedProducts(block, 0) / block.length) + Number.EPSILON;
    block.set(block.map((deviation) => deviation / rootMeanSquare));
    yield;
  }
}

/** Returns the correlation of `spectralFlux` with itself at lags of 0 to `maxLag` frames. */
export function* autocorrelateFlux(
  spectralFlux: Float32Array,
  maxLag: number,
): SlicedTask<Float32Array> {
  const deviations = yield* computeDeviations(spectralFlux);
  yield* normalizeBlocks(deviations);
  const energy = sumLaggedProducts(deviations, 0) + Number.EPSILON;
  const correlations = new Float32Array(maxLag + 1);
  for (let lag = 0; lag <= maxLag; lag += 1) {
    correlations[lag] = sumLaggedProducts(deviations, lag) / energy;
    yield;
  }
  return correlations;
}
