import { getScoredRange } from '../analysis/passRanges';
import { correctEvents, groupByPassIndex } from '../analysis/passTiming';
import { getLoopRange } from '../practice/loop';
import { compareByVideoTime, getTimeExtent } from '../primitives/timedItems';
import { containsTime, expandRange } from '../primitives/timeRange';
import type { TakeDetail } from '../take';
import type { ReferenceNote, ReferenceRange } from './referenceChart';
import { snapToGrid } from './snapToGrid';

/** Without a loop, the reference range extends this far beyond the first and last tap. */
const UNLOOPED_MARGIN_MS = 1000;

/** The notes of one pass and the video time that they describe. */
export interface PassReference {
  range: ReferenceRange;
  notes: ReferenceNote[];
}

/**
 * Returns the index of the pass with the most timed events, which is the least likely to lack a
 * note.
 */
export function selectReferencePassIndex({ events }: TakeDetail): number {
  const [bestEntry] = [...groupByPassIndex(events.filter((event) => event.hasValidTiming))].sort(
    (left, right) => right[1].length - left[1].length,
  );
  return bestEntry?.[0] ?? 0;
}

/** Converts one pass to reference notes. Returns null when the pass has no scored event. */
export function createReference(
  { take, passes, events }: TakeDetail,
  passIndex: number,
): PassReference | null {
  const pass = passes.find((candidate) => candidate.passIndex === passIndex);
  if (pass === undefined) return null;
  const passEvents = correctEvents(
    take,
    pass,
    events.filter((event) => event.passIndex === passIndex),
  );
  const validEvents = passEvents.filter(({ event }) => event.hasValidTiming);
  if (validEvents.length === 0) return null;

  // Taps just after a speed change become no notes, so the notes there stay unknown.
  const firstValidTimeMs = validEvents[0].videoTimeMs;
  const lastInvalidEvent = passEvents.findLast(({ videoTimeMs }) => videoTimeMs < firstValidTimeMs);
  const { startMs, endMs } = getScoredRange(take, pass);
  const chartedRange =
    getLoopRange(take) ?? expandRange(getTimeExtent(validEvents), UNLOOPED_MARGIN_MS);
  const range = {
    startMs: Math.max(startMs, chartedRange.startMs, Math.ceil(lastInvalidEvent?.videoTimeMs ?? 0)),
    endMs: Math.min(endMs, chartedRange.endMs),
    sourceTakeId: take.id,
    sourcePassIndex: passIndex,
  };

  const noteTimes = snapToGrid(
    take,
    pass.speedPct,
    validEvents.map(({ videoTimeMs }) => videoTimeMs),
  );
  const notes = validEvents
    .map(({ event: { type, durationMs, y }, x }, index) => ({
      type,
      durationMs,
      x,
      y,
      ...noteTimes[index],
    }))
    .filter((note) => containsTime(range, note.videoTimeMs))
    .sort(compareByVideoTime);
  return notes.length === 0 ? null : { range, notes };
}
