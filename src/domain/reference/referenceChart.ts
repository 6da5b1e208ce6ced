import type { NoteType } from '../pad/noteStyle';
import type { TimeRange } from '../primitives/timeRange';

/** A note that the user is expected to hit. */
export interface ReferenceNote {
  type: NoteType;
  videoTimeMs: number;
  durationMs: number;
  /** Fractions of the unmirrored video rectangle. */
  x: number;
  y: number;
  /** True when `videoTimeMs` lies on a grid line, so it carries none of the source tap's error. */
  isSnapped: boolean;
}

/** Video time for which the reference notes are known. Taps outside every range are not judged. */
export interface ReferenceRange extends TimeRange {
  /** Null once that take is deleted. */
  sourceTakeId: string | null;
  sourcePassIndex: number;
}

/** All reference notes of one video. Both lists are ordered by time; ranges do not overlap. */
export interface ReferenceChart {
  ranges: ReferenceRange[];
  notes: ReferenceNote[];
}

export const EMPTY_REFERENCE_CHART: ReferenceChart = { ranges: [], notes: [] };
