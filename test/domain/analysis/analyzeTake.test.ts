import { analyzeTake, filterAnalysisByPass } from '../../../src/domain/analysis/analyzeTake';
import { EMPTY_REFERENCE_CHART } from '../../../src/domain/reference/referenceChart';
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

  test('has no judgements', () => {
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

test('filterAnalysisByPass keeps the results of one pass', () => {
  const analysis = analyzeDetail(
    {
      passes: [buildTakePass(), buildTakePass({ passIndex: 1 })],
      events: [...buildTapEvents([994, 1994]), ...buildTapEvents([1006], { passIndex: 1 })],
    },
    buildReferenceChart([1000, 2000]),
  );

  expect(filterAnalysisByPass(analysis, 1)).toMatchObject({
    statistics: { count: 1, video: { meanMs: 6 } },
    bestJudgement: { passIndex: 1, missCount: 1 },
  });
});
