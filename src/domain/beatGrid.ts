export interface BeatGrid {
  bpm: number;
  /** Video time of beat 0. Earlier beats have negative indexes. */
  firstBeatMs: number;
}

export const SUBDIVISIONS = [1, 2, 3, 4, 6, 8] as const;

/** Grid lines per beat. */
export type Subdivision = (typeof SUBDIVISIONS)[number];

const MS_PER_MINUTE = 60_000;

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
