import { MS_PER_MINUTE } from './primitives/timeUnits';
import { buildPhaseBins, scoreSubdivision } from './subdivisionScore';

export interface BeatGrid {
  bpm: number;
  /** Video time of beat 0. Earlier beats have negative indexes. */
  firstBeatMs: number;
}

export const SUBDIVISIONS = [1, 2, 3, 4, 6, 8] as const;

/** Grid lines per beat. */
export type Subdivision = (typeof SUBDIVISIONS)[number];

/** Fewer taps than this can fit a fine subdivision by chance. */
export const MIN_SUBDIVISION_TAP_COUNT = 8;
/** A log-likelihood ratio that random tapping rarely reaches. */
const MIN_SUBDIVISION_SCORE = 6;
/** Passes repeat the same notes, so a chance fit to a wrong BPM also grows with the tap count. */
const MIN_SUBDIVISION_SCORE_PER_TAP = 0.1;
/** Taps over a longer span repeat fewer notes, so the minimum score per tap falls in proportion. */
const SHORT_LOOP_DURATION_MS = 10_000;
export function getBeatIntervalMs(bpm: number): number {
  return MS_PER_MINUTE / bpm;
}

export function getBeatTimeMs(grid: BeatGrid, beatIndex: number): number {
  return grid.firstBeatMs + (beatIndex * MS_PER_MINUTE) / grid.bpm;
}

/** Returns the distance from the nearest grid line in video time; negative is early. */
export function getGridOffsetVideoMs(
  grid: BeatGrid,
  videoTimeMs: number,
  subdivision: Subdivision,
): number {
  const lineIntervalMs = getBeatIntervalMs(grid.bpm) / subdivision;
  const elapsedMs = videoTimeMs - grid.firstBeatMs;
  return elapsedMs - Math.round(elapsedMs / lineIntervalMs) * lineIntervalMs;
}

function getMinSubdivisionScore(videoTimesMs: readonly number[]): number {
  const startMs = videoTimesMs.reduce((minMs, timeMs) => Math.min(minMs, timeMs));
  const endMs = videoTimesMs.reduce((maxMs, timeMs) => Math.max(maxMs, timeMs));
  const repetitionRatio = Math.min(1, SHORT_LOOP_DURATION_MS / (endMs - startMs));
  return Math.max(
    MIN_SUBDIVISION_SCORE,
    MIN_SUBDIVISION_SCORE_PER_TAP * repetitionRatio * videoTimesMs.length,
  );
}

/**
 * Returns the subdivision on which the taps concentrate most, the beat when there are too few taps
 * to tell, or null when none fits.
 */
export function detectSubdivision(
  grid: BeatGrid,
  videoTimesMs: readonly number[],
): Subdivision | null {
  if (videoTimesMs.length < MIN_SUBDIVISION_TAP_COUNT) return 1;
  const beatIntervalMs = getBeatIntervalMs(grid.bpm);
  const bins = buildPhaseBins(
    videoTimesMs.map((videoTimeMs) => (videoTimeMs - grid.firstBeatMs) / beatIntervalMs),
  );
  const scores = SUBDIVISIONS.map((lineCount) => scoreSubdivision(bins, beatIntervalMs, lineCount));
  const bestScore = Math.max(...scores);
  const minScore = getMinSubdivisionScore(videoTimesMs);
  return bestScore >= minScore ? SUBDIVISIONS[scores.indexOf(bestScore)] : null;
}
