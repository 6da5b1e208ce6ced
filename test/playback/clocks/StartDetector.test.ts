import { StartDetector } from '../../../src/playback/clocks/StartDetector';

/** Returns the first of `positionsMs`, read 50 ms apart, that ends a seek to 10,000 ms. */
function findStartPositionMs(positionsMs) {
  const detector = new StartDetector();
  detector.expectSeek(10_000, 0);
  return positionsMs.find((positionMs, index) =>
    detector.detectStart(positionMs, index * 50, { requested: 1, max: 1 }),
  );
}

test.each([
  ['the target, reported at once', [10_000, 10_000, 10_030], 10_030],
  ['a frozen old position', [10_060, 10_060, 10_000, 10_040], 10_040],
  ['an old position that still advances', [15_000, 15_050, 10_000, 10_040], 10_040],
  ['the jump from an earlier position', [5000, 10_000, 10_040], 10_040],
  ['the advance by one audio buffer', [10_000, 10_019, 10_019, 10_045], 10_045],
])('does not detect %s as the end of a seek', (_, positionsMs, expectedMs) => {
  expect(findStartPositionMs(positionsMs)).toBe(expectedMs);
});
