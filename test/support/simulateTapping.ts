import type { FakeServices } from '../fakes/createFakeServices';
import type { ClickSource } from '../../src/playback/calibration/ClickTrack';

const STEP_MS = 20;
/** A tap is planned this long before its click, so that it can be early. */
const ANTICIPATION_MS = 150;

interface TappingOptions {
  source: ClickSource;
  /** Video time between the clicks of the `'video'` source. */
  clickIntervalMs: number;
  /** Real time from a click's nominal start to its tap. */
  getDelayMs: () => number;
  deliverTap: (hostTimeMs: number) => void;
  isDone: () => boolean;
}

/** Advances time while a simulated user taps to each click that the fake devices really play. */
export function simulateTapping(
  { hostClock, audioDevice, nativePlayers }: FakeServices,
  { source, clickIntervalMs, getDelayMs, deliverTap, isDone }: TappingOptions,
): void {
  const player = nativePlayers[nativePlayers.length - 1];
  const tapHostTimesMs: number[] = [];
  const firstSoundIndex = audioDevice.context.sounds.length;
  let clickCount = 0;

  function getNextClickHostTimeMs(): number {
    if (source === 'metronome') {
      return audioDevice.context.sounds[firstSoundIndex + clickCount]?.startHostTimeMs ?? Infinity;
    }
    const remainingVideoMs = (clickCount + 1) * clickIntervalMs - player.getTruePositionMs();
    return hostClock.getHostTimeMs() + remainingVideoMs / player.playbackRate;
  }

  while (!isDone()) {
    const clickHostTimeMs = getNextClickHostTimeMs();
    if (clickHostTimeMs <= hostClock.getHostTimeMs() + ANTICIPATION_MS) {
      tapHostTimesMs.push(clickHostTimeMs + getDelayMs());
      clickCount += 1;
    }
    hostClock.advanceTime(STEP_MS);
    if (tapHostTimesMs[0] <= hostClock.getHostTimeMs()) {
      deliverTap(tapHostTimesMs[0]);
      tapHostTimesMs.shift();
    }
  }
}
