// Each function returns null for an empty list.

export function getMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getMeanAbsolute(values: readonly number[]): number | null {
  return getMean(values.map(Math.abs));
}

/** Returns the population standard deviation, which is 0 for a single value. */
export function getStandardDeviation(values: readonly number[]): number | null {
  const mean = getMean(values);
  if (mean === null) return null;
  return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
}

export function getMedian(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}
