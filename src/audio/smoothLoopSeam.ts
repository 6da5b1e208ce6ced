const FADE_DURATION_S = 0.005;
/** A seam is continuous up to this multiple of the largest step between the samples around it. */
const MAX_SEAM_STEP_RATIO = 2;

function getLargestStep(samples: Float32Array): number {
  return samples
    .subarray(1)
    .reduce((largest, sample, index) => Math.max(largest, Math.abs(sample - samples[index])), 0);
}

/**
 * Fades both ends of `samples` in place if the step from the last sample to the first would click.
 * A loop that is already continuous stays unchanged.
 */
export function smoothLoopSeam(samples: Float32Array, sampleRateHz: number): void {
  const lastIndex = samples.length - 1;
  const fadeSampleCount = Math.floor(Math.min(FADE_DURATION_S * sampleRateHz, samples.length / 2));
  const largestStep = Math.max(
    getLargestStep(samples.subarray(0, fadeSampleCount)),
    getLargestStep(samples.subarray(-fadeSampleCount)),
  );
  if (Math.abs(samples[0] - samples[lastIndex]) <= largestStep * MAX_SEAM_STEP_RATIO) return;

  for (let distance = 0; distance < fadeSampleCount; distance++) {
    samples[distance] *= distance / fadeSampleCount;
    samples[lastIndex - distance] *= distance / fadeSampleCount;
  }
}
