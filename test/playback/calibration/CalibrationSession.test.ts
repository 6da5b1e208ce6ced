import { SeededRandom } from '../../../scripts/SeededRandom';
import { createFakeServices } from '../../fakes/createFakeServices';
import { FAKE_PLATFORMS } from '../../fakes/FakePlatform';
import { createCalibrationFixture } from '../../support/createCalibrationFixture';

describe.each(FAKE_PLATFORMS)('CalibrationSession on %s', (platform) => {
  const startSession = (source) =>
    createCalibrationFixture(createFakeServices({ platform }), source);

  test.each([
    ['video', -40],
    ['video', 650],
    ['metronome', 0],
    ['metronome', 420],
  ])('measures taps to the %s clicks that are %d ms late', async (source, delayMs) => {
    const { session, tapToClicks } = await startSession(source);

    tapToClicks(() => delayMs);

    expect(session.store.getState()).toMatchObject({
      status: 'complete',
      tapCount: 32,
      estimate: { latencyMs: expect.closeTo(delayMs, 0) },
    });
  });

  test('rejects erratic taps', async () => {
    const { session, tapToClicks } = await startSession('video');
    const random = new SeededRandom(1);

    tapToClicks(() => random.sampleUniform(0, 400));

    expect(session.store.getState().status).toBe('erratic');
  });

  test('plays only the video for the video source', async () => {
    const { services } = await startSession('video');

    services.hostClock.advanceTime(3000);

    expect(services.nativePlayers[0].volume).toBe(0.8);
    expect(services.audioDevice.listPlayedSounds()).toEqual([]);
  });

  test("plays only the metronome for the metronome source, despite the user's volume of 0", async () => {
    const { services } = await startSession('metronome');

    services.hostClock.advanceTime(3000);

    expect(services.nativePlayers[0].volume).toBe(0);
    expect(services.audioDevice.listPlayedSounds().at(-1).gain).toBeGreaterThan(0);
  });

  test("restores the user's metronome volume", async () => {
    const { session, services, audioMixer } = await startSession('metronome');

    session.stopClicks();
    audioMixer.playSound('metronome');

    expect(services.audioDevice.listPlayedSounds()).toMatchObject([{ gain: 0 }]);
  });

  test('ignores a tap during the count-in', async () => {
    const { session, services } = await startSession('video');
    services.hostClock.advanceTime(1700);

    session.addTap(1700);

    expect(session.store.getState()).toMatchObject({ status: 'countIn', tapCount: 0 });
  });

  test('counts two fingers as one tap', async () => {
    const { session, services } = await startSession('video');
    services.hostClock.advanceTime(2450);

    session.addTap(2420);
    session.addTap(2440);

    expect(session.store.getState()).toMatchObject({ status: 'tapping', tapCount: 1 });
  });

  test('discards earlier taps on a restart', async () => {
    const { session, services, tapToClicks } = await startSession('video');
    services.hostClock.advanceTime(2700);
    session.addTap(2700);

    session.startMeasurement();
    await services.hostClock.advanceTimeAsync(0);
    tapToClicks(() => 50);

    expect(session.store.getState().estimate.latencyMs).toBeCloseTo(50, 0);
  });

  describe.each([
    ['a call', 'interrupted', (services) => services.audioDevice.simulateInterruption()],
    ['backgrounding', 'interrupted', (services) => services.system.appState.emit(false)],
    ['the last click', 'timedOut', (services) => services.hostClock.advanceTime(61_000)],
    ['a player error', 'failed', (services) => services.nativePlayers[0].simulateFailure()],
  ])('after %s', (_, expectedStatus, simulateEvent) => {
    test(`has the status ${expectedStatus}`, async () => {
      const { session, services } = await startSession('metronome');

      simulateEvent(services);

      expect(session.store.getState().status).toBe(expectedStatus);
    });

    test('holds no device resource', async () => {
      const { services } = await startSession('metronome');

      simulateEvent(services);

      expect(services.nativePlayers[0].isReleased).toBe(true);
      expect(services.hostClock.pendingTimerCount).toBe(0);
      expect(services.audioDevice.listenerCount).toBe(0);
    });
  });
});
