import type { SlicedTask } from '../../primitives/runInTimeSlices';

const VALUES_PER_STEP = 1024;

function isPeak(values: Float32Array, index: number, radius: number): boolean {
  const value = values[index];
  for (let distance = 1; distance <= radius; distance += 1) {
    if (values[index - distance] >= value || values[index + distance] > value) return false;
  }
  return true;
}

/** Returns the indexes of the positive values that are the largest within `radius` indexes. */
export function* findPeakIndexes(values: Float32Array, radius: number): SlicedTask<number[]> {
  const peakIndexes: number[] = [];
  for (let index = 0; index < values.length; index += 1) {
    if (values[index] > 0 && isPeak(values, index, radius)) peakIndexes.push(index);
    if (index % VALUES_PER_STEP === 0) yield;
  }
  return peakIndexes;
}
