import { AudioMixer } from '../../src/audio/AudioMixer';
import { CLICK_INTERVAL_MS } from '../../src/domain/latency/calibration';
import { CalibrationSession } from '../../src/playback/calibration/CalibrationSession';
import type { ClickSource } from '../../src/playback/calibration/ClickTrack';
import type { FakeServices } from '../fakes/createFakeServices';
import { simulateTapping } from './simulateTapping';

interface CalibrationFixture {
  services: FakeServices;
  audioMixer: AudioMixer;
  session: CalibrationSession;
  /** Taps to every click until the measurement ends. */
  tapToClicks(getDelayMs: () => number): void;
}

/** Returns a started CalibrationSession for a user whose metronome volume is 0. */
export async function createCalibrationFixture(
  services: FakeServices,
  source: ClickSource,
): Promise<CalibrationFixture> {
  const audioMixer = new AudioMixer(services.audioDevice);
  audioMixer.setVolume('metronome', 0);
  await audioMixer.loadSound('metronome', await services.loadAssetUri('metronome-click'));
  const session = new CalibrationSession(
    { services, audioMixer, getMetronomeVolume: () => 0, onAudioError: console.error },
    source,
  );
  session.startMeasurement();
  await services.hostClock.advanceTimeAsync(0);

  return {
    services,
    audioMixer,
    session,
    tapToClicks: (getDelayMs) =>
      simulateTapping(services, {
        source,
        getDelayMs,
        clickIntervalMs: CLICK_INTERVAL_MS,
        deliverTap: (hostTimeMs) => session.addTap(hostTimeMs),
        isDone: () => !['countIn', 'tapping'].includes(session.store.getState().status),
      }),
  };
}
