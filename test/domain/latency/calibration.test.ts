import { SeededRandom } from '../../../scripts/SeededRandom';
import { estimateLatency, getOutputLatencyMs } from '../../../src/domain/latency/calibration';

function buildTaps(getDelayMs) {
  return Array.from({ length: 32 }, (_, index) => (index + 3) * 800 + getDelayMs(index));
}

describe('estimateLatency', () => {
  test.each([-90, 0, 168, 400, 650, 690])('reads taps 20 ms to either side of %d ms', (delayMs) => {
    const taps = buildTaps((index) => delayMs + 20 * (-1) ** index);

    expect(estimateLatency(taps)).toEqual({
      latencyMs: expect.closeTo(delayMs),
      marginMs: expect.closeTo(7, 1),
      isErratic: false,
    });
  });

  test('returns null for fewer than four taps', () => {
    expect(estimateLatency([2400, 3200, 4000])).toBeNull();
  });

  test('is not affected by skipped clicks', () => {
    expect(estimateLatency([2450, 4050, 4850, 8050]).latencyMs).toBeCloseTo(50);
  });

  test('moves by 4 ms for one tap that is 200 ms late', () => {
    const taps = buildTaps(() => 100).with(0, 2700);

    expect(estimateLatency(taps)).toMatchObject({
      latencyMs: expect.closeTo(104, 0),
      isErratic: false,
    });
  });

  const random = new SeededRandom(1);
  test.each([
    ['random taps', () => random.sampleUniform(0, 800)],
    ['taps 70 ms to either side', (index) => 70 * (-1) ** index],
    ['taps at double tempo', (index) => -400 * index],
    ['a quarter of the taps between clicks', (index) => [0, 0, 0, 400][index % 4]],
    ['steady taps at another tempo', (index) => 10 * index],
  ])('rejects %s', (_, getDelayMs) => {
    expect(estimateLatency(buildTaps(getDelayMs)).isErratic).toBe(true);
  });
});

describe('getOutputLatencyMs', () => {
  test.each([
    [40, 208, 168],
    [-20, -50, -30],
    // A total delay of 900 ms is read as 100 ms.
    [300, 100, 600],
  ])('subtracts %d ms from a delay of %d ms', (inputLatencyMs, tapDelayMs, expectedMs) => {
    expect(getOutputLatencyMs(inputLatencyMs, tapDelayMs)).toBe(expectedMs);
  });
});
