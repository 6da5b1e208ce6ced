import {
  clampSpeedPct,
  convertToRealMs,
  convertToVideoMs,
} from '../../../src/domain/practice/speed';

describe('speed', () => {
  test.each([
    [5, 10],
    [75, 75],
    [205, 200],
  ])('clamps speedPct %i to %i', (speedPct, expectedPct) => {
    expect(clampSpeedPct(speedPct)).toBe(expectedPct);
  });

  test('converts 10 ms of video at 50% to 20 ms of real time', () => {
    expect(convertToRealMs(10, 50)).toBe(20);
  });

  test('converts 120 ms of real time at 150% to 180 ms of video', () => {
    expect(convertToVideoMs(120, 150)).toBe(180);
  });
});
