import {
  getActiveLoopRange,
  setLoopEnabled,
  setLoopPoint,
} from '../../../src/domain/practice/loop';

const DURATION_MS = 60_900;
const LOOP = { loopStartS: 10, loopEndS: 15, loopEnabled: true };
const LOOP_WITHOUT_END = { loopStartS: 10, loopEndS: null, loopEnabled: false };

describe('setLoopPoint', () => {
  test.each([11, 60])('accepts B at %i s', (timeS) => {
    expect(setLoopPoint(LOOP, 'loopEndS', timeS, DURATION_MS)).toEqual({
      status: 'accepted',
      loop: { ...LOOP, loopEndS: timeS },
    });
  });

  test.each([
    ['loopEndS', 4, { loopStartS: 4, loopEndS: 10 }],
    ['loopStartS', 20, { loopStartS: 15, loopEndS: 20 }],
  ] as const)('swaps the points when %s is set to %i', (pointName, timeS, expectedLoop) => {
    expect(setLoopPoint(LOOP, pointName, timeS, DURATION_MS)).toMatchObject({ loop: expectedLoop });
  });

  test.each([
    [10, 'tooShort'],
    [-1, 'outsideVideo'],
    [61, 'outsideVideo'],
  ])('rejects B at %i s as %s', (timeS, error) => {
    expect(setLoopPoint(LOOP_WITHOUT_END, 'loopEndS', timeS, DURATION_MS)).toEqual({
      status: 'rejected',
      error,
    });
  });
});

describe('setLoopEnabled', () => {
  test('rejects a loop without B', () => {
    expect(setLoopEnabled(LOOP_WITHOUT_END, true)).toEqual({
      status: 'rejected',
      error: 'missingPoint',
    });
  });

  test('keeps the points of a disabled loop', () => {
    expect(setLoopEnabled(LOOP, false)).toEqual({
      status: 'accepted',
      loop: { loopStartS: 10, loopEndS: 15, loopEnabled: false },
    });
  });
});

describe('getActiveLoopRange', () => {
  test('returns the range in milliseconds', () => {
    expect(getActiveLoopRange(LOOP)).toEqual({ startMs: 10_000, endMs: 15_000 });
  });

  test('returns null while the loop is off', () => {
    expect(getActiveLoopRange({ ...LOOP, loopEnabled: false })).toBeNull();
  });
});
