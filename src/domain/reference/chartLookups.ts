import { countItemsBefore } from '../primitives/timedItems';
import { containsTime, type TimeRange } from '../primitives/timeRange';
import type { ReferenceChart, ReferenceNote } from './referenceChart';

/** A reference pass that was stopped just before B still describes the whole loop. */
const MAX_UNCOVERED_MS = 1000;

export function coversTime(chart: ReferenceChart, videoTimeMs: number): boolean {
  return chart.ranges.some((range) => containsTime(range, videoTimeMs));
}

/** Returns true when the notes are known for all of `range` but at most one second. */
export function coversRange(chart: ReferenceChart, range: TimeRange): boolean {
  const coveredMs = chart.ranges.reduce(
    (sum, { startMs, endMs }) =>
      sum + Math.max(0, Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs)),
    0,
  );
  return range.endMs - range.startMs - coveredMs <= MAX_UNCOVERED_MS;
}

export function listNotesInRange(chart: ReferenceChart, range: TimeRange): ReferenceNote[] {
  return chart.notes.slice(
    countItemsBefore(chart.notes, range.startMs),
    countItemsBefore(chart.notes, range.endMs),
  );
}

/** Returns the indexes of the take's passes from which reference notes were made. */
export function listSourcePassIndexes(chart: ReferenceChart, takeId: string): number[] {
  const sourceRanges = chart.ranges.filter((range) => range.sourceTakeId === takeId);
  return [...new Set(sourceRanges.map((range) => range.sourcePassIndex))];
}
