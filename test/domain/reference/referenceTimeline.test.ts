import {
  findNearestNoteIndex,
  getTimelinePage,
} from '../../../src/domain/reference/referenceTimeline';

const CHART = {
  ranges: [
    { startMs: 10_000, endMs: 16_000 },
    { startMs: 20_000, endMs: 38_000 },
  ],
  notes: [10_500, 11_000, 15_000, 20_100, 26_050].map((videoTimeMs) => ({ videoTimeMs })),
};

describe('getTimelinePage', () => {
  test('returns a short range whole', () => {
    expect(getTimelinePage(CHART, 15_000)).toEqual({ startMs: 10_000, endMs: 16_000 });
  });

  test.each([
    [20_000, 20_000, 26_000],
    [26_000, 26_000, 32_000],
    [37_999.5, 32_000, 38_000],
  ])('puts %d ms of a long range in the page from %d to %d ms', (videoTimeMs, startMs, endMs) => {
    expect(getTimelinePage(CHART, videoTimeMs)).toEqual({ startMs, endMs });
  });

  test('rejects a time outside every range', () => {
    expect(() => getTimelinePage(CHART, 17_000)).toThrow('videoTimeMs 17000 is outside');
  });
});

describe('findNearestNoteIndex', () => {
  test.each([
    [9000, 0],
    [10_700, 0],
    [10_800, 1],
    [14_000, 2],
  ])('maps %d ms to note %d', (videoTimeMs, expectedIndex) => {
    expect(findNearestNoteIndex(CHART, CHART.ranges[0], videoTimeMs)).toBe(expectedIndex);
  });

  test('ignores a nearer note on the next page', () => {
    expect(findNearestNoteIndex(CHART, { startMs: 20_000, endMs: 26_000 }, 25_900)).toBe(3);
  });
});
