// Summaries that benchmarks and evaluations print.

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns the 99th percentile by the nearest-rank method. */
export function getP99(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  return sortedValues[Math.ceil(values.length * 0.99) - 1];
}

/** Returns the share of true outcomes, as in "98.50% of 200". */
export function formatShare(outcomes: readonly boolean[]): string {
  const sharePct = (100 * outcomes.filter(Boolean).length) / outcomes.length;
  return `${sharePct.toFixed(2)}% of ${outcomes.length}`;
}
