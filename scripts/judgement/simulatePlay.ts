import { getBeatTimeMs, type BeatGrid } from '../../src/domain/beatGrid';
import { convertToVideoMs } from '../../src/domain/practice/speed';
import { compareByVideoTime } from '../../src/domain/primitives/timedItems';
import type { TimeRange } from '../../src/domain/primitives/timeRange';
import type { ReferenceChart, ReferenceNote } from '../../src/domain/reference/referenceChart';
import type { TakeDetail, TapEvent } from '../../src/domain/take';
import {
  buildReferenceChart,
  buildTakeDetail,
  buildTakePass,
  buildTapEvent,
} from '../../test/support/takeBuilders';
import type { SeededRandom } from '../SeededRandom';

export const STREAM_GRID: BeatGrid = { bpm: 195, firstBeatMs: 1000 };
export const LANE_XS = [0.125, 0.375, 0.625, 0.875];
/** Under half of MAX_MATCH_DISTANCE_X, so that a tap matches a note made from another tap. */
const MAX_ERROR_X = 0.07;

export interface PlayStyle {
  deviationRealMs: number;
  speedPct?: number;
  getBiasRealMs?: (note: ReferenceNote) => number;
}

export function sampleLaneX(random: SeededRandom): number {
  return LANE_XS[random.sampleIndex(LANE_XS.length)];
}

/** Builds a chart over `range` with each note in a random lane. */
export function buildLaneChart(
  noteTimesMs: readonly number[],
  range: TimeRange,
  random: SeededRandom,
): ReferenceChart {
  const notes = noteTimesMs.map((videoTimeMs) => ({ videoTimeMs, x: sampleLaneX(random) }));
  return buildReferenceChart(notes, range);
}

/** Returns the times of 16th notes on STREAM_GRID, from its first beat. */
export function listStreamTimesMs(noteCount: number): number[] {
  return Array.from({ length: noteCount }, (_, index) => getBeatTimeMs(STREAM_GRID, index / 4));
}

/** Returns one tap for each note, in the notes' order, with normal timing error. */
export function simulateTaps(
  notes: readonly ReferenceNote[],
  { deviationRealMs, speedPct = 100, getBiasRealMs = () => 0 }: PlayStyle,
  random: SeededRandom,
): TapEvent[] {
  return notes.map((note) => {
    const offsetRealMs = random.sampleNormal(getBiasRealMs(note), deviationRealMs);
    return buildTapEvent({
      videoTimeMs: Math.round(note.videoTimeMs + convertToVideoMs(offsetRealMs, speedPct)),
      x: note.x + random.sampleUniform(-MAX_ERROR_X, MAX_ERROR_X),
    });
  });
}

/** Builds a take that loops `range`, with one complete pass for each list of taps. */
export function buildLoopedTake(
  range: TimeRange,
  passTaps: readonly TapEvent[][],
  speedPct = 100,
): TakeDetail {
  const { startMs, endMs } = range;
  return buildTakeDetail({
    take: { startMs, endMs, speedPct, loopStartS: startMs / 1000, loopEndS: endMs / 1000 },
    passes: passTaps.map((_, passIndex) => buildTakePass({ passIndex, startMs, endMs, speedPct })),
    events: passTaps.flatMap((taps, passIndex) =>
      taps.map((tap) => ({ ...tap, passIndex })).sort(compareByVideoTime),
    ),
  });
}

export function buildStreamChart(noteCount: number, random: SeededRandom): ReferenceChart {
  const endMs = Math.ceil(getBeatTimeMs(STREAM_GRID, noteCount / 4) / 1000) * 1000;
  return buildLaneChart(
    listStreamTimesMs(noteCount),
    { startMs: STREAM_GRID.firstBeatMs, endMs },
    random,
  );
}

/** Plays a stream in random lanes `passCount` times with 12 ms deviation. */
export function simulateStreamTake(
  noteCount: number,
  passCount: number,
  random: SeededRandom,
): { chart: ReferenceChart; detail: TakeDetail } {
  const chart = buildStreamChart(noteCount, random);
  const passTaps = Array.from({ length: passCount }, () =>
    simulateTaps(chart.notes, { deviationRealMs: 12 }, random),
  );
  const detail = buildLoopedTake(chart.ranges[0], passTaps);
  return { chart, detail: { ...detail, take: { ...detail.take, ...STREAM_GRID } } };
}
