/** A loop, because `reduce` costs a call for each value in an interpreter. */
export function sumValues(values: Float32Array): number {
  const { length } = values;
  let sum = 0;
  for (let index = 0; index < length; index += 1) sum += values[index];
  return sum;
}
