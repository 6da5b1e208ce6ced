// Each function simulates one run on a chart of one range and returns what the app reports.
import { analyzeTake, type TakeAnalysis } from '../../src/domain/analysis/analyzeTake';
import { listFindings, type Finding } from '../../src/domain/analysis/findings';
import type { BeatGrid } from '../../src/domain/beatGrid';
import { MATCH_WINDOW_REAL_MS } from '../../src/domain/noteMatching';
import { convertToVideoMs } from '../../src/domain/practice/speed';
import { getMean } from '../../src/domain/primitives/statistics';
import { containsTime, type TimeRange } from '../../src/domain/primitives/timeRange';
import { listNotesInRange } from '../../src/domain/reference/chartLookups';
import { createReference } from '../../src/domain/reference/createReference';
import type { ReferenceChart } from '../../src/domain/reference/referenceChart';
import { DEFAULT_PREFERENCES } from '../../src/domain/settings';
import type { TapEvent } from '../../src/domain/take';
import { buildReferenceNote, buildTapEvent } from '../../test/support/takeBuilders';
import type { SeededRandom } from '../SeededRandom';
import type { NoteMatcher } from './matchingBaselines';
import {
  buildLoopedTake,
  LANE_XS,
  listStreamTimesMs,
  sampleLaneX,
  simulateTaps,
  type PlayStyle,
} from './simulatePlay';

const ACCURATE_DEVIATION_MS = 12;
const NOISY_DEVIATION_MS = 20;
const EARLY_RANGE_DURATION_MS = 2000;
const MIN_EARLY_RANGE_NOTE_COUNT = 8;

function analyzePasses(
  chart: ReferenceChart,
  passTaps: TapEvent[][],
  speedPct = 100,
): TakeAnalysis {
  const detail = buildLoopedTake(chart.ranges[0], passTaps, speedPct);
  return analyzeTake(detail, chart, DEFAULT_PREFERENCES.settings.hitWindowRealMs);
}

function isFullCombo(chart: ReferenceChart, taps: TapEvent[], speedPct: number): boolean {
  return analyzePasses(chart, [taps], speedPct).bestJudgement?.isFullCombo ?? false;
}

export function isAccuratePlayFullCombo(
  chart: ReferenceChart,
  speedPct: number,
  random: SeededRandom,
): boolean {
  const taps = simulateTaps(
    chart.notes,
    { deviationRealMs: ACCURATE_DEVIATION_MS, speedPct },
    random,
  );
  return isFullCombo(chart, taps, speedPct);
}

export function isRandomTappingFullCombo(
  chart: ReferenceChart,
  speedPct: number,
  random: SeededRandom,
): boolean {
  const { startMs, endMs } = chart.ranges[0];
  const taps = chart.notes.map(() =>
    buildTapEvent({ videoTimeMs: random.sampleUniform(startMs, endMs), x: sampleLaneX(random) }),
  );
  return isFullCombo(chart, taps, speedPct);
}

/** Taps every lane at 8 Hz of real time. */
export function isAllLaneTappingFullCombo(
  chart: ReferenceChart,
  speedPct: number,
  random: SeededRandom,
): boolean {
  const { startMs, endMs } = chart.ranges[0];
  const intervalMs = convertToVideoMs(125, speedPct);
  const taps: TapEvent[] = [];
  for (
    let videoTimeMs = startMs + random.sampleUniform(0, intervalMs);
    videoTimeMs < endMs;
    videoTimeMs += intervalMs
  ) {
    taps.push(...LANE_XS.map((x) => buildTapEvent({ videoTimeMs, x })));
  }
  return isFullCombo(chart, taps, speedPct);
}

/**
 * Makes the reference from one uncalibrated pass at 50% with 20 ms deviation, then judges accurate
 * play of the true notes at 100% against it.
 */
export function isFullComboOnSlowReference(
  chart: ReferenceChart,
  grid: BeatGrid,
  biasRealMs: number,
  random: SeededRandom,
): boolean {
  const speedPct = 50;
  const slowStyle = {
    deviationRealMs: NOISY_DEVIATION_MS,
    speedPct,
    getBiasRealMs: (): number => biasRealMs,
  };
  const detail = buildLoopedTake(
    chart.ranges[0],
    [simulateTaps(chart.notes, slowStyle, random)],
    speedPct,
  );
  const reference = createReference(
    { ...detail, take: { ...detail.take, ...grid, id: 'slow-take' } },
    0,
  );
  if (reference === null) return false;
  const taps = simulateTaps(chart.notes, { deviationRealMs: ACCURATE_DEVIATION_MS }, random);
  return isFullCombo({ ranges: [reference.range], notes: reference.notes }, taps, 100);
}

/** Drops 5% of the notes and returns each note's verdict with whether it was played. */
export function judgeDroppedNotes(
  chart: ReferenceChart,
  random: SeededRandom,
): { isPlayed: boolean; isHit: boolean }[] {
  const playedNotes = new Set(chart.notes.filter(() => random.sampleUniform() >= 0.05));
  const taps = simulateTaps([...playedNotes], { deviationRealMs: ACCURATE_DEVIATION_MS }, random);
  const [{ verdicts }] = analyzePasses(chart, [taps]).judgements;
  return verdicts.map(({ note, isHit }) => ({ isPlayed: playedNotes.has(note), isHit }));
}

/** Returns the mean offset read from 6 s of 195 BPM 16th notes that are played 50 ms late. */
export function measureLateStreamMs(
  matchEvents: NoteMatcher,
  getLaneX: (noteIndex: number) => number,
  random: SeededRandom,
): number {
  const notes = listStreamTimesMs(78).map((videoTimeMs, index) =>
    buildReferenceNote({ videoTimeMs, x: getLaneX(index) }),
  );
  const style = { deviationRealMs: ACCURATE_DEVIATION_MS, getBiasRealMs: (): number => 50 };
  const taps = simulateTaps(notes, style, random);
  const offsetsMs = matchEvents(notes, taps, MATCH_WINDOW_REAL_MS).matches.map(
    ({ noteIndex, eventIndex }) => taps[eventIndex].videoTimeMs - notes[noteIndex].videoTimeMs,
  );
  return getMean(offsetsMs) ?? NaN;
}

/** Returns the findings of six passes with 20 ms deviation. */
export function listNoisyPlayFindings(
  chart: ReferenceChart,
  getBiasRealMs: PlayStyle['getBiasRealMs'],
  random: SeededRandom,
): Finding[] {
  const style = { deviationRealMs: NOISY_DEVIATION_MS, getBiasRealMs };
  const passTaps = Array.from({ length: 6 }, () => simulateTaps(chart.notes, style, random));
  return listFindings(analyzePasses(chart, passTaps));
}

/**
 * Plays a random 2 s range 25 ms early. It is found when an early range is reported whose midpoint
 * lies in it. Returns null when the range has too few notes.
 */
export function isInjectedEarlyRangeFound(
  chart: ReferenceChart,
  random: SeededRandom,
): boolean | null {
  const [section] = chart.ranges;
  const startMs = random.sampleUniform(section.startMs, section.endMs - EARLY_RANGE_DURATION_MS);
  const earlyRange: TimeRange = { startMs, endMs: startMs + EARLY_RANGE_DURATION_MS };
  if (listNotesInRange(chart, earlyRange).length < MIN_EARLY_RANGE_NOTE_COUNT) return null;

  return listNoisyPlayFindings(
    chart,
    (note) => (containsTime(earlyRange, note.videoTimeMs) ? -25 : 0),
    random,
  ).some(
    (finding) =>
      finding.kind === 'offsetRange' &&
      finding.differenceRealMs < 0 &&
      containsTime(earlyRange, (finding.range.startMs + finding.range.endMs) / 2),
  );
}
