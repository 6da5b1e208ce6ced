import { appendTempoTap, getTappedBpm } from '../../../src/domain/practice/tapTempo';

test.each([
  ['even taps', [0, 400, 800, 1200], 100, 150],
  ['uneven taps', [10, 380, 820, 1180, 1610], 100, 150],
  ['taps along with half speed', [0, 800, 1600, 2400], 50, 150],
  ['three taps', [0, 400, 800], 100, null],
  ['taps above 300 BPM', [0, 150, 300, 450], 100, null],
  ['simultaneous taps', [0, 0, 0, 0], 100, null],
])('getTappedBpm reads %s', (_, hostTimesMs, speedPct, expectedBpm) => {
  expect(getTappedBpm(hostTimesMs, speedPct)).toBe(expectedBpm);
});

test.each([
  ['continues a steady sequence', [0, 400], 830, [0, 400, 830]],
  ['restarts after a skipped beat', [0, 400], 1200, [1200]],
  ['restarts after a double tap', [0, 400], 480, [480]],
  ['restarts after more than 3 s', [0], 3001, [3001]],
])('appendTempoTap %s', (_, hostTimesMs, hostTimeMs, expectedTimesMs) => {
  expect(appendTempoTap(hostTimesMs, hostTimeMs)).toEqual(expectedTimesMs);
});
