import type { TimeRange } from './timeRange';

/** An event, a note, a sound cue or anything else that has a video time. */
interface TimedItem {
  videoTimeMs: number;
}

export function compareByVideoTime(left: TimedItem, right: TimedItem): number {
  return left.videoTimeMs - right.videoTimeMs;
}

/** Returns the range from the earliest to the latest item. Without items, it contains no time. */
export function getTimeExtent(items: readonly TimedItem[]): TimeRange {
  return {
    startMs: items.reduce((minMs, { videoTimeMs }) => Math.min(minMs, videoTimeMs), Infinity),
    endMs: items.reduce((maxMs, { videoTimeMs }) => Math.max(maxMs, videoTimeMs), -Infinity),
  };
}

/**
 * Counts the items that precede `videoTimeMs` by binary search. `items` must be ordered by time.
 */
export function countItemsBefore(items: readonly TimedItem[], videoTimeMs: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (items[middleIndex].videoTimeMs < videoTimeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
