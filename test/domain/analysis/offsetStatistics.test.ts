import { analyzeTake } from '../../../src/domain/analysis/analyzeTake';
import {
  getOffsetAxisLimitMs,
  getOffsetBreakdown,
} from '../../../src/domain/analysis/offsetStatistics';
import { EMPTY_REFERENCE_CHART } from '../../../src/domain/reference/referenceChart';
import { buildTakeDetail, buildTapEvent, buildTapEvents } from '../../support/takeBuilders';

/** Measures `events` against the default grid of 120 BPM. */
function measureOffsets(events) {
  return analyzeTake(buildTakeDetail({ events }), EMPTY_REFERENCE_CHART, 60).offsets;
}

describe('getOffsetBreakdown', () => {
  const offsets = measureOffsets([
    ...buildTapEvents([982, 1482], { x: 0.2 }),
    buildTapEvent({ videoTimeMs: 2006, x: 0.8, type: 'flick' }),
  ]);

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
    expect(getOffsetAxisLimitMs(measureOffsets(buildTapEvents([videoTimeMs])))).toBe(expectedMs);
  });
});
