import { countItemsBefore } from '../primitives/timedItems';
import { containsTime, type TimeRange } from '../primitives/timeRange';
import type { ReferenceChart } from './referenceChart';

/** Longest span in which 16th notes stay distinct on a phone's width. */
const MAX_PAGE_DURATION_MS = 8000;

/** Splits the reference range that contains `videoTimeMs` into equal pages and returns its page. */
export function getTimelinePage(chart: ReferenceChart, videoTimeMs: number): TimeRange {
  const range = chart.ranges.find((candidate) => containsTime(candidate, videoTimeMs));
  if (range === undefined) {
    throw new RangeError(`videoTimeMs ${videoTimeMs} is outside every reference range`);
  }
  const rangeDurationMs = range.endMs - range.startMs;
  const pageCount = Math.ceil(rangeDurationMs / MAX_PAGE_DURATION_MS);
  const pageDurationMs = Math.ceil(rangeDurationMs / pageCount);
  const pageIndex = Math.floor((videoTimeMs - range.startMs) / pageDurationMs);
  const startMs = range.startMs + pageIndex * pageDurationMs;
  return { startMs, endMs: Math.min(startMs + pageDurationMs, range.endMs) };
}

/**
 * Returns the index in `chart.notes` of the note nearest to `videoTimeMs` in a non-empty `page`.
 */
export function findNearestNoteIndex(
  { notes }: ReferenceChart,
  page: TimeRange,
  videoTimeMs: number,
): number {
  const getDistanceMs = (index: number): number => Math.abs(notes[index].videoTimeMs - videoTimeMs);
  const endIndex = countItemsBefore(notes, page.endMs);
  let nearestIndex = countItemsBefore(notes, page.startMs);
  for (let index = nearestIndex + 1; index < endIndex; index++) {
    if (getDistanceMs(index) < getDistanceMs(nearestIndex)) nearestIndex = index;
  }
  return nearestIndex;
}
