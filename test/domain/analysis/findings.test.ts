import { buildLoopedTake } from '../../../scripts/judgement/simulatePlay';
import { analyzeTake } from '../../../src/domain/analysis/analyzeTake';
import {
  getFindingLoop,
  isLatencySuspected,
  listFindings,
} from '../../../src/domain/analysis/findings';
import { EMPTY_REFERENCE_CHART } from '../../../src/domain/reference/referenceChart';
import { buildReferenceChart, buildTakeDetail, buildTapEvents } from '../../support/takeBuilders';

const RANGE = { startMs: 0, endMs: 10_000 };
const NOTES_MS = Array.from({ length: 38 }, (_, index) => 250 + index * 250);

function listPassFindings(passTimesMs, chart = buildReferenceChart(NOTES_MS)) {
  const detail = buildLoopedTake(
    RANGE,
    passTimesMs.map((timesMs) => buildTapEvents(timesMs)),
  );
  return listFindings(analyzeTake(detail, chart, 60));
}

/** Shifts the notes from 4 s to 6 s. */
function shiftNotes(shiftMs) {
  return NOTES_MS.map((timeMs) => (timeMs >= 4000 && timeMs < 6000 ? timeMs + shiftMs : timeMs));
}

function dropNotes(...droppedTimesMs) {
  return NOTES_MS.filter((timeMs) => !droppedTimesMs.includes(timeMs));
}

describe('offset ranges', () => {
  test.each([
    [-30, -20],
    [30, 20],
  ])('reports a range shifted by %i ms in two of three passes', (shiftMs, differenceRealMs) => {
    expect(listPassFindings([shiftNotes(shiftMs), NOTES_MS, shiftNotes(shiftMs)])).toEqual([
      {
        kind: 'offsetRange',
        range: { startMs: 4000, endMs: 6000 },
        differenceRealMs,
        affectedPassCount: 2,
        passCount: 3,
      },
    ]);
  });

  test('reports a range measured against the grid', () => {
    expect(listPassFindings([shiftNotes(-25)], EMPTY_REFERENCE_CHART)).toMatchObject([
      { differenceRealMs: -25 },
    ]);
  });

  test('ignores a difference under 15 ms', () => {
    expect(listPassFindings([shiftNotes(-14), shiftNotes(-14)])).toEqual([]);
  });

  test('ignores unsnapped notes', () => {
    const chart = buildReferenceChart(
      NOTES_MS.map((videoTimeMs) => ({ videoTimeMs, isSnapped: false })),
    );

    expect(listPassFindings([shiftNotes(-30), shiftNotes(-30)], chart)).toEqual([]);
  });
});

describe('missed notes', () => {
  test('reports the note that is missed repeatedly', () => {
    expect(
      listPassFindings([dropNotes(3000), dropNotes(3000, 8000), NOTES_MS, dropNotes(3000)]),
    ).toMatchObject([
      { kind: 'missedNote', note: { videoTimeMs: 3000 }, missCount: 3, passCount: 4 },
    ]);
  });

  test('merges adjacent notes into one finding', () => {
    expect(listPassFindings(Array(3).fill(dropNotes(3000, 3250)))).toMatchObject([
      { note: { videoTimeMs: 3000 }, nearbyNoteCount: 1 },
    ]);
  });

  test('ignores misses that do not repeat', () => {
    expect(listPassFindings([dropNotes(1000), dropNotes(3000), dropNotes(8000)])).toEqual([]);
  });

  test('ignores passes that were not played', () => {
    expect(listPassFindings([dropNotes(3000), [], dropNotes(3000)])).toMatchObject([
      { missCount: 2, passCount: 2 },
    ]);
  });
});

describe('isLatencySuspected', () => {
  test.each([
    [70, null, true],
    [40, null, false],
    [-70, null, false],
    [70, { inputLatencyMs: 0, outputLatencyMs: 0 }, false],
  ])('with taps %i ms late under profile %j returns %p', (offsetMs, latencyProfile, expected) => {
    const detail = buildTakeDetail({
      take: { latencyProfile },
      events: buildTapEvents(NOTES_MS.map((timeMs) => timeMs + offsetMs)),
    });
    const analysis = analyzeTake(detail, buildReferenceChart(NOTES_MS), 60);

    expect(isLatencySuspected(detail.take, analysis)).toBe(expected);
  });
});

describe('getFindingLoop', () => {
  test.each([
    [4500, 6500, 4, 7],
    [-700, 1300, 0, 2],
    [9000, 9500, 8, 9],
  ])(
    'loops %i to %i ms of a 9.6 s video from %i to %i s',
    (startMs, endMs, loopStartS, loopEndS) => {
      expect(getFindingLoop({ range: { startMs, endMs } }, RANGE, 9600)).toEqual({
        loopStartS,
        loopEndS,
      });
    },
  );
});
