import {
  detectSubdivision,
  getBeatIntervalMs,
  getGridOffsetVideoMs,
  MIN_SUBDIVISION_TAP_COUNT,
} from '../beatGrid';
import type { ReferenceNote, ReferenceRange } from '../referenceChart';
import { convertToVideoMs } from '../speed';
import { getMedian } from '../statistics';
import type { TakeConditions, TakeDetail, TakePass } from '../take';
import { getBeatGrid } from '../tempoSettings';
import { containsTime } from '../timeRange';
import {
  correctEvents,
  getMatchWindowVideoMs,
  getScoredRange,
  groupByPassIndex,
} from './passTiming';

const MAX_SNAP_DISTANCE_REAL_MS = 40;
/** Of the line interval. A triplet lies a third of an interval from a 16th-note line. */
const MAX_SNAP_DISTANCE_FRACTION = 0.3;

/** The notes of one pass and the video time that they describe. */
export interface PassReference {
  range: ReferenceRange;
  notes: ReferenceNote[];
}

type NoteTime = Pick<ReferenceNote, 'videoTimeMs' | 'isSnapped'>;

/** Returns the index of the pass with the most timed events, which is the least likely to lack a note. */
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
  const range = {
    startMs: Math.max(startMs, Math.ceil(lastInvalidEvent?.videoTimeMs ?? 0)),
    endMs,
    sourceTakeId: take.id,
  };

  const noteTimes = snapToGrid(
    take,
    pass,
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
    .sort((left, right) => left.videoTimeMs - right.videoTimeMs);
  return notes.length === 0 ? null : { range, notes };
}

/** Subtracts the median offset, then moves each time that is near a grid line onto it. */
function snapToGrid(
  conditions: TakeConditions,
  pass: TakePass,
  videoTimesMs: readonly number[],
): NoteTime[] {
  const unsnappedTimes = videoTimesMs.map((videoTimeMs) => ({ videoTimeMs, isSnapped: false }));
  const grid = getBeatGrid(conditions);
  if (grid === null) return unsnappedTimes;
  // A fixed subdivision can be coarser than the notes, so it applies only when detection cannot.
  const subdivision =
    videoTimesMs.length < MIN_SUBDIVISION_TAP_COUNT
      ? (conditions.subdivision ?? 1)
      : detectSubdivision(grid, videoTimesMs);
  if (subdivision === null) return unsnappedTimes;

  const getOffsetMs = (videoTimeMs: number): number =>
    getGridOffsetVideoMs(grid, videoTimeMs, subdivision);
  const medianOffsetMs = getMedian(videoTimesMs.map(getOffsetMs)) ?? 0;
  // After a larger shift, the pass would not match its own notes.
  if (Math.abs(medianOffsetMs) > getMatchWindowVideoMs(pass)) return unsnappedTimes;

  const maxSnapDistanceMs = Math.min(
    convertToVideoMs(MAX_SNAP_DISTANCE_REAL_MS, pass.speedPct),
    (getBeatIntervalMs(grid.bpm) / subdivision) * MAX_SNAP_DISTANCE_FRACTION,
  );
  return videoTimesMs.map((videoTimeMs) => {
    const centeredTimeMs = videoTimeMs - medianOffsetMs;
    const offsetMs = getOffsetMs(centeredTimeMs);
    const isSnapped = Math.abs(offsetMs) <= maxSnapDistanceMs;
    return { videoTimeMs: isSnapped ? centeredTimeMs - offsetMs : centeredTimeMs, isSnapped };
  });
}
