import { analyzeTake, filterAnalysisByPass } from '../../../src/domain/analysis/analyzeTake';
import {
  getOffsetAxisLimitMs,
  getOffsetBreakdown,
} from '../../../src/domain/analysis/offsetStatistics';
import { summarizeTake } from '../../../src/domain/analysis/summarizeTake';
import { EMPTY_REFERENCE_CHART } from '../../../src/domain/referenceChart';
import {
  buildReferenceChart,
  buildTakeDetail,
  buildTakePass,
  buildTapEvent,
  buildTapEvents,
} from '../../support/takeBuilders';

const LATE_16TH_EVENTS = buildTapEvents(
  Array.from({ length: 16 }, (_, index) => 1010 + index * 125),
);

function analyzeDetail(overrides, chart = EMPTY_REFERENCE_CHART) {
  return analyzeTake(buildTakeDetail(overrides), chart, 60);
}

function listOffsetsMs(analysis) {
  return analysis.offsets.map((offset) => offset.offsetVideoMs);
}

describe('against the grid', () => {
  test('computes the figures of the offsets from the nearest beat', () => {
    const { statistics } = analyzeDetail({ events: buildTapEvents([970, 1510]) });

    expect(statistics?.video).toEqual({ meanMs: -10, meanAbsoluteMs: 20, standardDeviationMs: 20 });
  });

  test('has no offsets without a BPM', () => {
    expect(analyzeDetail({ take: { bpm: null } })).toMatchObject({
      basis: { kind: 'none' },
      offsets: [],
      statistics: null,
    });
  });

  test('judges nothing', () => {
    expect(analyzeDetail({})).toMatchObject({ judgements: [], bestJudgement: null });
  });

  test.each([
    [50, 1050, 10, 20],
    [100, 1100, 20, 20],
    [150, 1150, 30, 20],
  ])(
    'subtracts 80 ms of input latency at speedPct %i',
    (speedPct, videoTimeMs, offsetVideoMs, offsetRealMs) => {
      const { offsets } = analyzeDetail({
        take: { latencyProfile: { inputLatencyMs: 80, outputLatencyMs: 200 } },
        passes: [buildTakePass({ speedPct })],
        events: buildTapEvents([videoTimeMs]),
      });

      expect(offsets).toMatchObject([{ offsetVideoMs, offsetRealMs }]);
    },
  );

  test.each([
    [null, 4, 10],
    [1, 1, 125],
  ])(
    'with subdivision %p measures against %i lines per beat',
    (subdivision, expectedSubdivision, meanAbsoluteMs) => {
      expect(analyzeDetail({ take: { subdivision }, events: LATE_16TH_EVENTS })).toMatchObject({
        basis: { subdivision: expectedSubdivision, isBpmMismatch: false },
        statistics: { video: { meanAbsoluteMs } },
      });
    },
  );

  test.each([
    [40, true],
    [10, false],
  ])('with %i taps at another tempo sets isBpmMismatch to %p', (length, isBpmMismatch) => {
    const events = buildTapEvents(Array.from({ length }, (_, index) => index * 193));

    expect(analyzeDetail({ events }).basis).toEqual({
      kind: 'grid',
      subdivision: 1,
      isBpmMismatch,
    });
  });

  test('gives no offset to an event without valid timing', () => {
    expect(analyzeDetail({ events: [buildTapEvent({ hasValidTiming: false })] }).offsets).toEqual(
      [],
    );
  });

  test('scores no pre-roll tap except an early one on the beat at A', () => {
    const analysis = analyzeDetail({
      take: { loopStartS: 2, loopEndS: 10 },
      events: buildTapEvents([1005, 1505, 1980, 2510]),
    });

    expect(listOffsetsMs(analysis)).toEqual([-20, 10]);
  });
});

describe('against reference notes', () => {
  test('measures from the matched note without a BPM', () => {
    const analysis = analyzeDetail(
      { take: { bpm: null }, events: buildTapEvents([1250]) },
      buildReferenceChart([1230]),
    );

    expect(analysis).toMatchObject({
      basis: { kind: 'reference' },
      offsets: [{ offsetVideoMs: 20 }],
    });
  });

  test('gives no offset to an extra tap', () => {
    expect(
      listOffsetsMs(
        analyzeDetail({ events: buildTapEvents([1010, 3020]) }, buildReferenceChart([1000])),
      ),
    ).toEqual([10]);
  });

  test('does not judge a pass that was only watched', () => {
    const analysis = analyzeDetail(
      { passes: [buildTakePass(), buildTakePass({ passIndex: 1 })] },
      buildReferenceChart([1000]),
    );

    expect(analysis.judgements).toMatchObject([{ passIndex: 0 }]);
  });

  test.each([
    [[1000, 1500], 100],
    [[1000, 1500, 6000], null],
  ])(
    'with notes known up to 2 s, unlooped taps at %j set the record %p',
    (timesMs, expectedPct) => {
      const detail = buildTakeDetail({ events: buildTapEvents(timesMs) });
      const chart = buildReferenceChart([1000, 1500], { endMs: 2000 });

      expect(summarizeTake(detail, chart, 60).bestFullComboSpeedPct).toBe(expectedPct);
    },
  );

  test('uses the grid where the notes are unknown', () => {
    const chart = buildReferenceChart([1030], { endMs: 2000 });

    expect(listOffsetsMs(analyzeDetail({ events: buildTapEvents([1010, 3020]) }, chart))).toEqual([
      -20, 20,
    ]);
  });
});

describe('the pass that the notes were made from', () => {
  const SOURCE = { sourceTakeId: 'take-1', sourcePassIndex: 0 };
  const chart = buildReferenceChart([1000, 2000], SOURCE);
  const events = buildTapEvents([990, 2010]);

  test('is measured against the grid without a judgement', () => {
    expect(analyzeDetail({ events }, chart)).toMatchObject({
      basis: { kind: 'grid' },
      offsets: [{ offsetVideoMs: -10 }, { offsetVideoMs: 10 }],
      judgements: [],
    });
  });

  test('sets no record', () => {
    expect(summarizeTake(buildTakeDetail({ events }), chart, 60).bestFullComboSpeedPct).toBeNull();
  });

  test('leaves the record to another pass of its take', () => {
    const detail = buildTakeDetail({
      passes: [buildTakePass(), buildTakePass({ passIndex: 1, speedPct: 80 })],
      events: [...events, ...buildTapEvents([1000, 2000], { passIndex: 1 })],
    });

    expect(summarizeTake(detail, chart, 60).bestFullComboSpeedPct).toBe(80);
  });

  test('has no offset from an unsnapped copy of its tap', () => {
    const analysis = analyzeDetail(
      {
        passes: [buildTakePass(), buildTakePass({ passIndex: 1 })],
        events: [...buildTapEvents([1230]), ...buildTapEvents([1250], { passIndex: 1 })],
      },
      buildReferenceChart([{ videoTimeMs: 1230, isSnapped: false }], SOURCE),
    );

    expect(listOffsetsMs(analysis)).toEqual([20]);
  });
});

describe('across passes', () => {
  const chart = buildReferenceChart([1000, 2000]);
  const detail = buildTakeDetail({
    take: { loopStartS: 0, loopEndS: 10 },
    passes: [
      buildTakePass({ passIndex: 0, speedPct: 50 }),
      buildTakePass({ passIndex: 1, speedPct: 80 }),
      buildTakePass({ passIndex: 2, speedPct: 100 }),
      buildTakePass({ passIndex: 3, speedPct: 120, endMs: 1500 }),
    ],
    events: [
      ...buildTapEvents([994, 1994], { passIndex: 0 }),
      ...buildTapEvents([1000, 2000], { passIndex: 1 }),
      ...buildTapEvents([1006], { passIndex: 2 }),
      ...buildTapEvents([1000], { passIndex: 3 }),
    ],
  });

  test('filterAnalysisByPass keeps the results of one pass', () => {
    expect(filterAnalysisByPass(analyzeTake(detail, chart, 60), 2)).toMatchObject({
      statistics: { count: 1, video: { meanMs: 6 } },
      bestJudgement: { passIndex: 2, missCount: 1 },
    });
  });

  test('summarizeTake reports the fastest complete full combo', () => {
    expect(summarizeTake(detail, chart, 60)).toEqual({
      meanOffsetVideoMs: -1,
      meanOffsetRealMs: -3,
      meanAbsoluteOffsetRealMs: 5,
      bestFullComboSpeedPct: 80,
    });
  });

  test('summarizeTake sets no record when the notes cover part of the loop', () => {
    expect(
      summarizeTake(detail, buildReferenceChart([1000, 2000], { endMs: 3000 }), 60)
        .bestFullComboSpeedPct,
    ).toBeNull();
  });
});

describe('getOffsetBreakdown', () => {
  const { offsets } = analyzeDetail({
    events: [
      ...buildTapEvents([982, 1482], { x: 0.2 }),
      buildTapEvent({ videoTimeMs: 2006, x: 0.8, type: 'flick' }),
    ],
  });

  test('separates the sides', () => {
    expect(getOffsetBreakdown(offsets).bySide).toMatchObject({
      left: { video: { meanMs: -18 } },
      right: { video: { meanMs: 6 } },
    });
  });

  test('separates the note types', () => {
    expect(getOffsetBreakdown(offsets).byNoteType).toMatchObject({
      tap: { count: 2 },
      hold: null,
      flick: { count: 1 },
    });
  });

  test('counts each offset in its histogram bin', () => {
    expect(getOffsetBreakdown(offsets).histogram.filter((bin) => bin.count > 0)).toEqual([
      { centerVideoMs: -18, count: 2 },
      { centerVideoMs: 6, count: 1 },
    ]);
  });
});

describe('getOffsetAxisLimitMs', () => {
  test.each([
    [1010, 60],
    [1100, 120],
    [1200, 240],
  ])('fits a tap at %i ms within %i ms', (videoTimeMs, expectedMs) => {
    expect(
      getOffsetAxisLimitMs(analyzeDetail({ events: buildTapEvents([videoTimeMs]) }).offsets),
    ).toBe(expectedMs);
  });
});
