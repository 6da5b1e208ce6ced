import { summarizeTake } from '../../../src/domain/analysis/summarizeTake';
import {
  buildReferenceChart,
  buildTakeDetail,
  buildTakePass,
  buildTapEvents,
} from '../../support/takeBuilders';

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

  test('reports the fastest complete full combo', () => {
    expect(summarizeTake(detail, chart, 60)).toEqual({
      meanOffsetVideoMs: -1,
      meanOffsetRealMs: -3,
      meanAbsoluteOffsetRealMs: 5,
      bestFullComboSpeedPct: 80,
    });
  });

  test('reports no full combo when the notes cover part of the loop', () => {
    expect(
      summarizeTake(detail, buildReferenceChart([1000, 2000], { endMs: 3000 }), 60)
        .bestFullComboSpeedPct,
    ).toBeNull();
  });
});

describe('with notes made from pass 0 of the take', () => {
  const chart = buildReferenceChart([1000, 2000], { sourceTakeId: 'take-1', sourcePassIndex: 0 });
  const events = buildTapEvents([990, 2010]);

  test('reports no full combo for that pass', () => {
    expect(summarizeTake(buildTakeDetail({ events }), chart, 60).bestFullComboSpeedPct).toBeNull();
  });

  test('reports the full combo of another pass', () => {
    const detail = buildTakeDetail({
      passes: [buildTakePass(), buildTakePass({ passIndex: 1, speedPct: 80 })],
      events: [...events, ...buildTapEvents([1000, 2000], { passIndex: 1 })],
    });

    expect(summarizeTake(detail, chart, 60).bestFullComboSpeedPct).toBe(80);
  });
});

test.each([
  [[1000, 1500], 100],
  [[1000, 1500, 6000], null],
])(
  'with notes known up to 2 s, unlooped taps at %j give bestFullComboSpeedPct %p',
  (timesMs, expectedPct) => {
    const detail = buildTakeDetail({ events: buildTapEvents(timesMs) });
    const chart = buildReferenceChart([1000, 1500], { endMs: 2000 });

    expect(summarizeTake(detail, chart, 60).bestFullComboSpeedPct).toBe(expectedPct);
  },
);
