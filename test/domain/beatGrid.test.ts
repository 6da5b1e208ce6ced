import { listStreamTimesMs, STREAM_GRID } from '../../scripts/judgement/simulatePlay';
import { SeededRandom } from '../../scripts/SeededRandom';
import {
  detectSubdivision,
  getBeatTimeMs,
  getGridOffsetVideoMs,
  SUBDIVISIONS,
} from '../../src/domain/beatGrid';

const GRID = { bpm: 120, firstBeatMs: 100 };

function simulateTimesMs({ intervalMs, count = 40, biasMs = 0, deviationMs = 8 }) {
  const random = new SeededRandom(1);
  return Array.from({ length: count }, (_, index) =>
    random.sampleNormal(100 + index * intervalMs + biasMs, deviationMs),
  );
}

describe('getBeatTimeMs', () => {
  test.each([
    [0, 100],
    [3, 1600],
    [-1, -400],
    [21_600, 10_800_100],
  ])('puts beat %i at %i ms', (beatIndex, expectedMs) => {
    expect(getBeatTimeMs(GRID, beatIndex)).toBe(expectedMs);
  });
});

describe('getGridOffsetVideoMs', () => {
  test.each([
    [590, 1, -10],
    [630, 1, 30],
    [360, 1, -240],
    [360, 2, 10],
    [220, 4, -5],
    [0, 1, -100],
  ] as const)(
    'measures %i ms on subdivision %i as %i ms',
    (videoTimeMs, subdivision, expectedMs) => {
      expect(getGridOffsetVideoMs(GRID, videoTimeMs, subdivision)).toBe(expectedMs);
    },
  );
});

describe('detectSubdivision', () => {
  test.each([...SUBDIVISIONS])('detects %i lines per beat', (subdivision) => {
    expect(detectSubdivision(GRID, simulateTimesMs({ intervalMs: 500 / subdivision }))).toBe(
      subdivision,
    );
  });

  test('detects 16th notes in exact play of a 195 BPM stream', () => {
    expect(detectSubdivision(STREAM_GRID, listStreamTimesMs(16))).toBe(4);
  });

  test('detects a few 16th notes among 8th notes', () => {
    expect(
      detectSubdivision(GRID, [...simulateTimesMs({ intervalMs: 250 }), 225, 1225, 2475]),
    ).toBe(4);
  });

  test('detects 8th notes when only off-beats are tapped', () => {
    expect(detectSubdivision(GRID, simulateTimesMs({ intervalMs: 500, biasMs: 250 }))).toBe(2);
  });

  test.each([
    ['a bias of one 32nd note', simulateTimesMs({ intervalMs: 500, biasMs: 62 })],
    ['a deviation of 45 ms', simulateTimesMs({ intervalMs: 500, deviationMs: 45 })],
    ['one outlier', [...simulateTimesMs({ intervalMs: 500 }), 290]],
  ])('keeps the beat despite %s', (_, timesMs) => {
    expect(detectSubdivision(GRID, timesMs)).toBe(1);
  });

  test('detects 16th notes with a deviation of 34 ms in a long take', () => {
    const timesMs = simulateTimesMs({ intervalMs: 125, deviationMs: 34, count: 480 });

    expect(detectSubdivision(GRID, timesMs)).toBe(4);
  });

  test.each([0, 4, 7])('returns the beat for only %i taps', (count) => {
    expect(detectSubdivision(GRID, simulateTimesMs({ intervalMs: 125, count }))).toBe(1);
  });

  test.each([
    ['random taps', simulateTimesMs({ intervalMs: 0, deviationMs: 5000, count: 200 })],
    ['taps at 131 BPM', simulateTimesMs({ intervalMs: 60_000 / 131 })],
  ])('returns null for %s', (_, timesMs) => {
    expect(detectSubdivision(GRID, timesMs)).toBeNull();
  });
});
