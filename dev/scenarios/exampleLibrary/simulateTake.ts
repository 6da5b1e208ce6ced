import { SAMPLE_SONG_GRID, SAMPLE_SONG_NOTES } from '../../../scripts/assets/sampleSong/chart';
import type { SeededRandom } from '../../../scripts/SeededRandom';
import { convertToVideoMs } from '../../../src/domain/practice/speed';
import { containsTime, type TimeRange } from '../../../src/domain/primitives/timeRange';
import type { TakeConditions, TakePass, TapEvent } from '../../../src/domain/take';
import { buildTakeConditions, buildTapEvent } from '../../../test/support/takeBuilders';

export const STREAM_LOOP = { loopStartS: 22, loopEndS: 29 };
const STREAM_RANGE: TimeRange = {
  startMs: STREAM_LOOP.loopStartS * 1000,
  endMs: STREAM_LOOP.loopEndS * 1000,
};
const EARLY_RANGE: TimeRange = { startMs: 26_000, endMs: 28_000 };
const EARLY_OFFSET_REAL_MS = 24;
const MISSED_NOTE_TIME_MS = 24_450;

export interface TakePlan {
  speedPct: number;
  passCount: number;
  biasRealMs: number;
  deviationRealMs: number;
  /** Replaces the song's BPM. */
  bpm?: number | null;
  /** Plays one range early and misses one note in every pass, to give the Review findings. */
  hasMistakes?: boolean;
}

interface SimulatedTake {
  conditions: TakeConditions;
  passes: TakePass[];
  events: TapEvent[];
}

function simulatePass(plan: TakePlan, passIndex: number, random: SeededRandom): TapEvent[] {
  return SAMPLE_SONG_NOTES.filter(({ videoTimeMs }) => containsTime(STREAM_RANGE, videoTimeMs))
    .filter(({ videoTimeMs }) => !plan.hasMistakes || videoTimeMs !== MISSED_NOTE_TIME_MS)
    .map(({ type, videoTimeMs, durationMs, x, y }) => {
      const isEarly = plan.hasMistakes && containsTime(EARLY_RANGE, videoTimeMs);
      const biasRealMs = plan.biasRealMs - (isEarly ? EARLY_OFFSET_REAL_MS : 0);
      const offsetRealMs = random.sampleNormal(biasRealMs, plan.deviationRealMs);
      return buildTapEvent({
        passIndex,
        type,
        videoTimeMs: Math.round(videoTimeMs + convertToVideoMs(offsetRealMs, plan.speedPct)),
        durationMs: Math.min(durationMs, STREAM_RANGE.endMs - videoTimeMs),
        x: x + random.sampleUniform(-0.02, 0.02),
        y,
      });
    });
}

/** Simulates looped play of the sample song's stream. */
export function simulateTake(videoId: string, plan: TakePlan, random: SeededRandom): SimulatedTake {
  const { speedPct, passCount, bpm = SAMPLE_SONG_GRID.bpm } = plan;
  const passes = Array.from({ length: passCount }, (_, passIndex) => ({
    ...STREAM_RANGE,
    passIndex,
    speedPct,
  }));
  return {
    conditions: buildTakeConditions({
      ...SAMPLE_SONG_GRID,
      ...STREAM_LOOP,
      videoId,
      speedPct,
      bpm,
    }),
    passes,
    events: passes.flatMap(({ passIndex }) => simulatePass(plan, passIndex, random)),
  };
}
