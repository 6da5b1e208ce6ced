import { readFileSync } from 'node:fs';

import type { BeatGrid } from '../../src/domain/beatGrid';
import { containsTime, type TimeRange } from '../../src/domain/primitives/timeRange';

const MIN_SECTION_NOTE_COUNT = 16;

export interface ManifestClip {
  songStartMs: number;
  songEndMs: number;
  tempoSegments: { startMs: number; bpm: number }[];
  noteTimesMs: number[];
}

export interface ChartSection {
  range: TimeRange;
  noteTimesMs: number[];
  /** Null for a song that changes tempo. */
  grid: BeatGrid | null;
}

export function readManifest(manifestPath: string): ManifestClip[] {
  return JSON.parse(readFileSync(manifestPath, 'utf8')) as ManifestClip[];
}

/** Cuts each song into consecutive sections and keeps those with at least 16 notes. */
export function listSections(clips: readonly ManifestClip[], durationS: number): ChartSection[] {
  const durationMs = durationS * 1000;
  return clips
    .flatMap(({ songStartMs, songEndMs, tempoSegments, noteTimesMs }) => {
      const [{ bpm, startMs: firstBeatMs }] = tempoSegments;
      const sectionCount = Math.floor(Math.round(songEndMs - songStartMs) / durationMs);
      return Array.from({ length: sectionCount }, (_, index) => {
        const startMs = songStartMs + index * durationMs;
        const range = { startMs, endMs: startMs + durationMs };
        return {
          range,
          noteTimesMs: noteTimesMs.filter((timeMs) => containsTime(range, timeMs)),
          grid: tempoSegments.length === 1 ? { bpm, firstBeatMs } : null,
        };
      });
    })
    .filter(({ noteTimesMs }) => noteTimesMs.length >= MIN_SECTION_NOTE_COUNT);
}
