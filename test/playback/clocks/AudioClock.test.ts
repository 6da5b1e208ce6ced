import { AudioClock } from '../../../src/playback/clocks/AudioClock';
import { FakeHostClock } from '../../fakes/FakeHostClock';

/** Samples `readingsS` at 100 ms intervals from host time 0. */
function createSampledClock(readingsS) {
  const hostClock = new FakeHostClock();
  const audioClock = new AudioClock(hostClock, {
    getAudioTimeS: () => readingsS[hostClock.getHostTimeMs() / 100],
  });
  readingsS.forEach(() => {
    audioClock.sample();
    hostClock.advanceTime(100);
  });
  return audioClock;
}

test.each([
  ['follows the reading that is furthest ahead', [0, 0.08, 0.2, 0.285], 1],
  ['has no mapping while the context is frozen', [5, 5, 5], null],
  ['ignores the readings from before the context resumed', [0, 0, 0.05, 0.15], 0.85],
  ['discards its mapping when the context is suspended', [0, 0.1, 0.1, 0.1], null],
])('%s', (_, readingsS, expectedAudioTimeS) => {
  expect(createSampledClock(readingsS).getAudioTimeS(1000)).toBe(expectedAudioTimeS);
});
