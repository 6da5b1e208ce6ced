import type {
  ReferenceChart,
  ReferenceNote,
  ReferenceRange,
} from '../../src/domain/reference/referenceChart';
import {
  EMPTY_TAKE_SUMMARY,
  type Take,
  type TakeConditions,
  type TakeDetail,
  type TakePass,
  type TakeSummary,
  type TapEvent,
} from '../../src/domain/take';
import { VIDEO_ID } from './buildVideo';

/** The defaults describe one uncalibrated pass over 0-10 s at 120 BPM and 100%, without a loop. */

export function buildTakeConditions(overrides: Partial<TakeConditions> = {}): TakeConditions {
  return {
    videoId: VIDEO_ID,
    speedPct: 100,
    mirrored: false,
    bpm: 120,
    firstBeatMs: 0,
    subdivision: null,
    loopStartS: null,
    loopEndS: null,
    audioRoute: 'speaker',
    latencyProfile: null,
    ...overrides,
  };
}

export function buildTakeSummary(overrides: Partial<TakeSummary> = {}): TakeSummary {
  return { ...EMPTY_TAKE_SUMMARY, ...overrides };
}

export function buildTake(overrides: Partial<Take> = {}): Take {
  return {
    ...buildTakeConditions(),
    id: 'take-1',
    name: 'Take 1',
    createdAt: Date.UTC(2027, 0, 1),
    startMs: 0,
    endMs: 10_000,
    eventCount: 1,
    summary: buildTakeSummary(),
    ...overrides,
  };
}

export function buildTakePass(overrides: Partial<TakePass> = {}): TakePass {
  return { passIndex: 0, startMs: 0, endMs: 10_000, speedPct: 100, ...overrides };
}

export function buildTapEvent(overrides: Partial<TapEvent> = {}): TapEvent {
  return {
    passIndex: 0,
    type: 'tap',
    videoTimeMs: 1000,
    durationMs: 40,
    x: 0.5,
    y: 0.8,
    flickAngleDeg: null,
    hasValidTiming: true,
    ...overrides,
  };
}

export function buildTapEvents(
  videoTimesMs: readonly number[],
  overrides: Partial<TapEvent> = {},
): TapEvent[] {
  return videoTimesMs.map((videoTimeMs) => buildTapEvent({ ...overrides, videoTimeMs }));
}

export function buildTakeDetail({
  take = {},
  passes = [buildTakePass()],
  events = [buildTapEvent()],
}: { take?: Partial<Take>; passes?: TakePass[]; events?: TapEvent[] } = {}): TakeDetail {
  return { take: buildTake({ eventCount: events.length, ...take }), passes, events };
}

export function buildReferenceNote(overrides: Partial<ReferenceNote> = {}): ReferenceNote {
  return {
    type: 'tap',
    videoTimeMs: 1000,
    durationMs: 40,
    x: 0.5,
    y: 0.8,
    isSnapped: true,
    ...overrides,
  };
}

/** Builds a chart of one range. A number in `notes` is the time of a default note. */
export function buildReferenceChart(
  notes: readonly (number | Partial<ReferenceNote>)[],
  range: Partial<ReferenceRange> = {},
): ReferenceChart {
  return {
    ranges: [{ startMs: 0, endMs: 10_000, sourceTakeId: null, sourcePassIndex: 0, ...range }],
    notes: notes.map((note) =>
      buildReferenceNote(typeof note === 'number' ? { videoTimeMs: note } : note),
    ),
  };
}
