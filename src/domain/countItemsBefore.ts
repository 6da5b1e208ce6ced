/** Counts by binary search the `items`, ordered by time, that precede `videoTimeMs`. */
export function countItemsBefore(
  items: readonly { videoTimeMs: number }[],
  videoTimeMs: number,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (items[middleIndex].videoTimeMs < videoTimeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
