import type { ReferenceChart, ReferenceNote } from '../referenceChart';
import { containsTime, type TimeRange } from '../timeRange';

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
  return coveredMs > 0 && range.endMs - range.startMs - coveredMs <= MAX_UNCOVERED_MS;
}

export function listNotesInRange(chart: ReferenceChart, range: TimeRange): ReferenceNote[] {
  return chart.notes.slice(
    countNotesBefore(chart.notes, range.startMs),
    countNotesBefore(chart.notes, range.endMs),
  );
}

/** Uses binary search, because it runs for each pass of a take and each frame of a replay. */
function countNotesBefore(notes: readonly ReferenceNote[], videoTimeMs: number): number {
  let lowIndex = 0;
  let highIndex = notes.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (notes[middleIndex].videoTimeMs < videoTimeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
