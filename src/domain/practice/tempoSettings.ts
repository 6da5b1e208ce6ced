import type { BeatGrid } from '../beatGrid';

/**
 * Origin of a stored beat grid. Automatic detection replaces only `'default'`. A typed BPM becomes
 * `'detected'` once it has been aligned to the audio.
 */
export type GridSource = 'default' | 'detected' | 'user';

/** The beat grid columns that a Video and a LoopSection share. */
export interface TempoSettings {
  bpm: number | null;
  firstBeatMs: number;
  gridSource: GridSource;
  /** True once detection or the user has placed `firstBeatMs` on a beat of the song. */
  isGridAligned: boolean;
}

export const UNSET_TEMPO_SETTINGS: TempoSettings = {
  bpm: null,
  firstBeatMs: 0,
  gridSource: 'default',
  isGridAligned: false,
};

/** Returns the grid of a Video, LoopSection or Take, or null when it has no `bpm`. */
export function getBeatGrid({
  bpm,
  firstBeatMs,
}: Pick<TempoSettings, 'bpm' | 'firstBeatMs'>): BeatGrid | null {
  return bpm === null ? null : { bpm, firstBeatMs };
}
