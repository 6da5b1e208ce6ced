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
