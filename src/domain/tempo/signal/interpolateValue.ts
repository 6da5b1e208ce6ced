/** Returns `values` at a fractional index, by Catmull-Rom spline. Values outside count as 0. */
export function interpolateValue(values: Float32Array, position: number): number {
  const index = Math.floor(position);
  const fraction = position - index;
  const start = values[index] ?? 0;
  const end = values[index + 1] ?? 0;
  const startSlope = (end - (values[index - 1] ?? 0)) / 2;
  const endSlope = ((values[index + 2] ?? 0) - start) / 2;
  const quadratic = 3 * (end - start) - 2 * startSlope - endSlope;
  const cubic = 2 * (start - end) + startSlope + endSlope;
  return start + fraction * (startSlope + fraction * (quadratic + fraction * cubic));
}
