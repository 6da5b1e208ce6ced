import {
  getMean,
  getMeanAbsolute,
  getMedian,
  getStandardDeviation,
} from '../../../src/domain/primitives/statistics';

describe('statistics', () => {
  test.each([
    [getMean, [-10, 4], -3],
    [getMeanAbsolute, [-10, 4], 7],
    [getStandardDeviation, [-10, 4], 7],
    [getStandardDeviation, [5], 0],
    [getMedian, [100, 9, 20], 20],
    [getMedian, [4, 1, 3, 2], 2.5],
  ])('%p of %j is %d', (getStatistic, values, expected) => {
    expect(getStatistic(values)).toBe(expected);
  });

  test.each([getMean, getMeanAbsolute, getStandardDeviation, getMedian])(
    '%p is null without values',
    (getStatistic) => {
      expect(getStatistic([])).toBeNull();
    },
  );
});
