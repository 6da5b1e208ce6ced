import {
  MATCH_WINDOW_REAL_MS,
  MAX_MATCH_DISTANCE_X,
  type TimedPosition,
} from '../../domain/noteMatching';
import { convertToRealMs, convertToVideoMs } from '../../domain/practice/speed';
import { listNotesInRange } from '../../domain/reference/chartLookups';
import type { ReferenceChart, ReferenceNote } from '../../domain/reference/referenceChart';

/** Cost of skipping an unplayed note, about half the interval of a fast stream. */
const SKIPPED_NOTE_COST_REAL_MS = 40;
/** Weight of the newest offset in the moving average. */
const OFFSET_SMOOTHING_FACTOR = 0.25;

/**
 * Matches the taps of one pass as they arrive. Unlike `matchNotes` it cannot see later taps, so it
 * prefers the next unplayed note and the offset of recent taps. The nearest note would show a late
 * stream as early.
 */
export class LiveNoteMatcher {
  private readonly matchedNotes = new Set<ReferenceNote>();
  private averageOffsetRealMs = 0;

  constructor(private readonly speedPct: number) {}

  /** Returns the real-time offset of `tap`, or null when no unplayed note is near it. */
  matchTap(chart: ReferenceChart, tap: TimedPosition): number | null {
    const windowVideoMs = convertToVideoMs(MATCH_WINDOW_REAL_MS, this.speedPct);
    const matchableRange = {
      startMs: tap.videoTimeMs - windowVideoMs,
      endMs: tap.videoTimeMs + windowVideoMs,
    };
    const match = listNotesInRange(chart, matchableRange)
      .filter((note) => !this.matchedNotes.has(note))
      .filter((note) => Math.abs(note.x - tap.x) <= MAX_MATCH_DISTANCE_X)
      .map((note, skippedNoteCount) => {
        const offsetRealMs = convertToRealMs(tap.videoTimeMs - note.videoTimeMs, this.speedPct);
        const deviationMs = Math.abs(offsetRealMs - this.averageOffsetRealMs);
        return {
          note,
          offsetRealMs,
          costMs: deviationMs + skippedNoteCount * SKIPPED_NOTE_COST_REAL_MS,
        };
      })
      .sort((left, right) => left.costMs - right.costMs)
      .at(0);
    if (match === undefined) return null;

    this.matchedNotes.add(match.note);
    this.averageOffsetRealMs +=
      (match.offsetRealMs - this.averageOffsetRealMs) * OFFSET_SMOOTHING_FACTOR;
    return match.offsetRealMs;
  }
}
