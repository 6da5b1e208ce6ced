/** Compares two non-negative values on a scale from -1 (only `right`) to 1 (only `left`). */
export function getContrast(left: number, right: number): number {
  return (left - right) / (left + right + Number.EPSILON);
}
