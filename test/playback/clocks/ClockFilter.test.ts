import { ClockFilter } from '../../../src/playback/clocks/ClockFilter';

test('follows the sample that is furthest ahead', () => {
  const filter = new ClockFilter(1, 100, 92);

  filter.addSample(150, 149);
  filter.addSample(200, 194);

  expect(filter.getClockTimeMs(300)).toBe(299);
});

test('ignores a sample after 2 s', () => {
  const filter = new ClockFilter(1, 0, 0);

  filter.addSample(2010, 2000);

  expect(filter.getClockTimeMs(3000)).toBe(2990);
});

test('converts clock time to host time at its rate', () => {
  expect(new ClockFilter(0.5, 1000, 10_000).getHostTimeMs(10_500)).toBe(2000);
});

/** Samples every 50 ms until host time 4000, from a clock that steps by `stepMs` at 3400. */
function createSteppedFilter(stepMs) {
  const filter = new ClockFilter(1, 0, 0);
  for (let hostTimeMs = 50; hostTimeMs <= 4000; hostTimeMs += 50) {
    filter.addSample(hostTimeMs, hostTimeMs + (hostTimeMs >= 3400 ? stepMs : 0));
  }
  return filter;
}

test.each([
  ['before a skip ahead', 34, 2500, 2500],
  ['after a skip ahead', 34, 3600, 3634],
  ['before a short stall', -34, 2500, 2500],
  ['after a short stall', -34, 3600, 3566],
])('converts a past time %s', (_, stepMs, hostTimeMs, expectedMs) => {
  expect(createSteppedFilter(stepMs).getPastClockTimeMs(hostTimeMs)).toBe(expectedMs);
});
