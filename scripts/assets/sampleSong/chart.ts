import { getBeatTimeMs, type BeatGrid } from '../../../src/domain/beatGrid';
import type { NoteType } from '../../../src/domain/pad/noteStyle';
import type { TimeRange } from '../../../src/domain/primitives/timeRange';
import { SCORE } from './score';

export interface ChartNote {
  type: NoteType;
  videoTimeMs: number;
  /** 0 unless `type` is `'hold'`. */
  durationMs: number;
  laneIndex: number;
  /** Where the note meets the judgement line, as fractions of the picture. */
  x: number;
  y: number;
}

interface PatternEvent extends TimeRange {
  token: string;
}

/** A 16th note lasts exactly six frames at 60 fps, so every note meets the line on a frame. */
export const SAMPLE_SONG_GRID: BeatGrid = { bpm: 150, firstBeatMs: 3250 };
export const SAMPLE_SONG_DURATION_MS = 45_000;
export const SAMPLE_SONG_PATH = 'assets/videos/sample-song.mp4';
export const FRAME_RATE_HZ = 60;
export const BEATS_PER_BAR = 4;
export const LANE_COUNT = 4;
/** Fractions of the picture, at the judgement line. */
export const LANE_WIDTH = 0.2;
export const JUDGEMENT_LINE_Y = 0.8;

const NOTE_TYPE_BY_PREFIX: Record<string, NoteType> = { t: 'tap', h: 'hold', f: 'flick' };

/** Returns the events of a bar pattern (see `Bar`) in video time. */
export function parsePattern(pattern: string, barIndex: number): PatternEvent[] {
  const tokens = pattern.split(/ +/);
  const getStepTimeMs = (stepIndex: number): number =>
    getBeatTimeMs(SAMPLE_SONG_GRID, (barIndex + stepIndex / tokens.length) * BEATS_PER_BAR);

  const events: PatternEvent[] = [];
  tokens.forEach((token, stepIndex) => {
    const endMs = getStepTimeMs(stepIndex + 1);
    if (token === '-') events[events.length - 1].endMs = endMs;
    else if (token !== '.') events.push({ token, startMs: getStepTimeMs(stepIndex), endMs });
  });
  return events;
}

function createNotes({ token, startMs, endMs }: PatternEvent): ChartNote[] {
  const [prefix, ...laneDigits] = token;
  const type = NOTE_TYPE_BY_PREFIX[prefix];
  return laneDigits.map(Number).map((laneIndex) => ({
    type,
    videoTimeMs: startMs,
    durationMs: type === 'hold' ? endMs - startMs : 0,
    laneIndex,
    x: 0.5 + (laneIndex + 0.5 - LANE_COUNT / 2) * LANE_WIDTH,
    y: JUDGEMENT_LINE_Y,
  }));
}

/** Ordered by time, then lane. */
export const SAMPLE_SONG_NOTES: readonly ChartNote[] = SCORE.flatMap((bar, barIndex) =>
  parsePattern(bar.notes, barIndex).flatMap(createNotes),
);
