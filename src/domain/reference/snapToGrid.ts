import {
  detectSubdivision,
  getBeatIntervalMs,
  getGridOffsetVideoMs,
  MIN_SUBDIVISION_TAP_COUNT,
  SUBDIVISIONS,
  type BeatGrid,
  type Subdivision,
} from '../beatGrid';
import { MATCH_WINDOW_REAL_MS } from '../noteMatching';
import { convertToRealMs, convertToVideoMs } from '../practice/speed';
import { getBeatGrid } from '../practice/tempoSettings';
import { getMean, getMeanAbsolute, getMedian } from '../primitives/statistics';
import type { TakeConditions } from '../take';
import type { ReferenceNote } from './referenceChart';

const MAX_SNAP_DISTANCE_REAL_MS = 60;
/**
 * Fraction of the line interval. Below 1/3, so that a triplet does not snap to a 16th-note line.
 */
const MAX_SNAP_DISTANCE_FRACTION = 0.3;
/** Shifts tried within one line interval. */
const SHIFT_COUNT = 16;
/** Input latency makes uncalibrated taps late more often than early. */
const UNCALIBRATED_OFFSET_REAL_MS = 25;
/** Prior deviation of a pass's median offset. */
const MEDIAN_DEVIATION_REAL_MS = 30;
/** Notes repeat a pattern, so a pass counts as this many independent notes at any length. */
const SYNCOPATION_WEIGHT = 4;

type NoteTime = Pick<ReferenceNote, 'videoTimeMs' | 'isSnapped'>;

interface GridTaps {
  grid: BeatGrid;
  subdivision: Subdivision;
  videoTimesMs: readonly number[];
}

/** Subtracts the median offset, then moves each time that is near a grid line onto it. */
export function snapToGrid(
  conditions: TakeConditions,
  speedPct: number,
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

  const taps = { grid, subdivision, videoTimesMs };
  const expectedOffsetRealMs = conditions.latencyProfile === null ? UNCALIBRATED_OFFSET_REAL_MS : 0;
  const medianOffsetMs = estimateMedianOffsetMs(taps, speedPct, expectedOffsetRealMs);
  if (medianOffsetMs === null) return unsnappedTimes;

  const maxSnapDistanceMs = Math.min(
    convertToVideoMs(MAX_SNAP_DISTANCE_REAL_MS, speedPct),
    getLineIntervalMs(taps) * MAX_SNAP_DISTANCE_FRACTION,
  );
  return listOffsetsMs(taps, medianOffsetMs).map((offsetMs, index) => {
    const centeredTimeMs = videoTimesMs[index] - medianOffsetMs;
    const isSnapped = Math.abs(offsetMs) <= maxSnapDistanceMs;
    return { videoTimeMs: isSnapped ? centeredTimeMs - offsetMs : centeredTimeMs, isSnapped };
  });
}

/**
 * The grid gives the median only up to a whole line interval: in a fast stream, a late tap is also
 * an early tap on the next line. This selects the median that is near `expectedOffsetRealMs` and
 * puts the notes on strong beats. Returns null when none lies within the match window.
 */
function estimateMedianOffsetMs(
  taps: GridTaps,
  speedPct: number,
  expectedOffsetRealMs: number,
): number | null {
  const wrappedMedianMs = getWrappedMedianMs(taps);
  const candidates = [-1, 0, 1]
    .map((lineCount) => wrappedMedianMs + lineCount * getLineIntervalMs(taps))
    .filter((medianMs) => Math.abs(convertToRealMs(medianMs, speedPct)) <= MATCH_WINDOW_REAL_MS)
    .map((medianMs) => {
      const deviationRealMs = convertToRealMs(medianMs, speedPct) - expectedOffsetRealMs;
      const offsetCost = 0.5 * (deviationRealMs / MEDIAN_DEVIATION_REAL_MS) ** 2;
      return { medianMs, cost: offsetCost + getSyncopationCost(taps, medianMs) };
    })
    .sort((left, right) => left.cost - right.cost);
  return candidates.at(0)?.medianMs ?? null;
}

/** Centers the taps first, because offsets near half a line interval wrap to the opposite sign. */
function getWrappedMedianMs(taps: GridTaps): number {
  const shiftsMs = Array.from(
    { length: SHIFT_COUNT },
    (_, index) => (index / SHIFT_COUNT - 0.5) * getLineIntervalMs(taps),
  );
  const errorsMs = shiftsMs.map((shiftMs) => getMeanAbsolute(listOffsetsMs(taps, shiftMs)) ?? 0);
  const centerMs = shiftsMs[errorsMs.indexOf(Math.min(...errorsMs))];
  return centerMs + (getMedian(listOffsetsMs(taps, centerMs)) ?? 0);
}

/** A negative log-likelihood: a line of subdivision n is taken to hold a note 1/n as often. */
function getSyncopationCost(taps: GridTaps, shiftMs: number): number {
  const { grid, subdivision, videoTimesMs } = taps;
  const lineIntervalMs = getLineIntervalMs(taps);
  const noteCosts = videoTimesMs.map((videoTimeMs) => {
    const lineIndex = Math.round((videoTimeMs - shiftMs - grid.firstBeatMs) / lineIntervalMs);
    const coarsestSubdivision =
      SUBDIVISIONS.find((lineCount) => (lineIndex * lineCount) % subdivision === 0) ?? subdivision;
    return Math.log(coarsestSubdivision);
  });
  return SYNCOPATION_WEIGHT * (getMean(noteCosts) ?? 0);
}

function listOffsetsMs({ grid, subdivision, videoTimesMs }: GridTaps, shiftMs: number): number[] {
  return videoTimesMs.map((timeMs) => getGridOffsetVideoMs(grid, timeMs - shiftMs, subdivision));
}

function getLineIntervalMs({ grid, subdivision }: GridTaps): number {
  return getBeatIntervalMs(grid.bpm) / subdivision;
}
