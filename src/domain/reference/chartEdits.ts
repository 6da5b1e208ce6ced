import { compareByVideoTime } from '../primitives/timedItems';
import { containsTime, type TimeRange } from '../primitives/timeRange';
import { listNotesInRange } from './chartLookups';
import type { PassReference } from './createReference';
import type { ReferenceChart } from './referenceChart';

const SAME_TIME_TOLERANCE_MS = 1;

/** Replaces the notes in the reference's range and keeps all others. */
export function mergeReference(chart: ReferenceChart, reference: PassReference): ReferenceChart {
  const { ranges, notes } = removeRange(chart, reference.range);
  return {
    ranges: [...ranges, reference.range].sort((left, right) => left.startMs - right.startMs),
    notes: [...notes, ...reference.notes].sort(compareByVideoTime),
  };
}

/**
 * Returns true when `reference` was merged and no edit, grid or calibration has changed it since.
 */
export function containsReference(chart: ReferenceChart, { range, notes }: PassReference): boolean {
  const chartNotes = listNotesInRange(chart, range);
  return (
    chart.ranges.some(
      ({ sourceTakeId, sourcePassIndex }) =>
        sourceTakeId === range.sourceTakeId && sourcePassIndex === range.sourcePassIndex,
    ) &&
    chartNotes.length === notes.length &&
    chartNotes.every(
      (note, index) =>
        Math.abs(note.videoTimeMs - notes[index].videoTimeMs) < SAME_TIME_TOLERANCE_MS,
    )
  );
}

/** Removes one note, and its range too if no other note remains in it. */
export function removeReferenceNote(chart: ReferenceChart, noteIndex: number): ReferenceChart {
  const removedNote = chart.notes[noteIndex];
  const isEmptied = (range: TimeRange): boolean => {
    const rangeNotes = listNotesInRange(chart, range);
    return rangeNotes.length === 1 && rangeNotes[0] === removedNote;
  };
  return {
    ranges: chart.ranges.filter((range) => !isEmptied(range)),
    notes: chart.notes.filter((_, index) => index !== noteIndex),
  };
}

function removeRange(chart: ReferenceChart, removedRange: TimeRange): ReferenceChart {
  return {
    ranges: chart.ranges
      .flatMap((range) => [
        { ...range, endMs: Math.min(range.endMs, removedRange.startMs) },
        { ...range, startMs: Math.max(range.startMs, removedRange.endMs) },
      ])
      .filter((range) => range.startMs < range.endMs),
    notes: chart.notes.filter((note) => !containsTime(removedRange, note.videoTimeMs)),
  };
}
