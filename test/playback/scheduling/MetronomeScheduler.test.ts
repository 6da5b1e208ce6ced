import { FAKE_PLATFORMS } from '../../fakes/FakePlatform';
import { createPracticeFixture } from '../../support/createPracticeFixture';

const METRONOME = { isMetronomeEnabled: true, bpm: 120, firstBeatMs: 400 };

describe.each(FAKE_PLATFORMS)('on %s', (platform) => {
  async function startMetronome(video = {}, latencyProfile = null) {
    const fixture = await createPracticeFixture({
      platform,
      video: { ...METRONOME, ...video },
      latencyProfile,
    });
    fixture.controller.play();
    return fixture;
  }

  test.each([10, 100, 200])('clicks on each beat at %i%%', async (speedPct) => {
    const { playUntil, listSoundTimesMs } = await startMetronome({ speedPct });

    playUntil(2000);

    expect(listSoundTimesMs('metronome')).toEqual([400, 900, 1400, 1900]);
  });

  test('clicks on the beats before firstBeatMs', async () => {
    const { playUntil, listSoundTimesMs } = await startMetronome({ firstBeatMs: 8250 });

    playUntil(1000);

    expect(listSoundTimesMs('metronome')).toEqual([250, 750]);
  });

  test.each([
    [150, [250, 750, 1250, 1750]],
    [600, [300, 800, 1300, 1800]],
    [-50, [450, 950, 1450, 1950]],
  ])(
    'advances the clicks by an outputLatencyMs of %i',
    async (outputLatencyMs, expectedTimesMs) => {
      const { playUntil, listSoundTimesMs } = await startMetronome(
        {},
        { inputLatencyMs: 0, outputLatencyMs },
      );

      playUntil(2000);

      expect(listSoundTimesMs('metronome')).toEqual(expectedTimesMs);
    },
  );

  test.each([
    ['falls', 'speaker', 'wired', [150, 650, 1400, 1900]],
    ['rises', 'wired', 'speaker', [400, 900, 1150, 1650]],
  ])(
    'clicks once on each beat when the output latency %s',
    async (_, firstRoute, secondRoute, expectedTimesMs) => {
      const fixture = await startMetronome({}, { inputLatencyMs: 0, outputLatencyMs: 250 });
      fixture.updateSettings({ audioRoute: firstRoute });
      fixture.playUntil(720);

      fixture.updateSettings({ audioRoute: secondRoute });
      fixture.playUntil(2000);

      expect(fixture.listSoundTimesMs('metronome')).toEqual(expectedTimesMs);
    },
  );

  test('defers a queued click across a pause', async () => {
    const { controller, hostClock, playUntil, listSoundTimesMs } = await startMetronome();
    playUntil(750);

    controller.pause();
    hostClock.advanceTime(1000);
    controller.play();
    playUntil(1500);

    expect(listSoundTimesMs('metronome')).toEqual([400, 900, 1400]);
  });

  test('cancels a queued click on a seek', async () => {
    const { controller, playUntil, listSoundTimesMs } = await startMetronome();
    playUntil(750);

    controller.seek(10_000);
    playUntil(10_500);

    expect(listSoundTimesMs('metronome')).toEqual([400, 10_400]);
  });

  test('plays no click for a beat just past B', async () => {
    const { hostClock, listSoundTimesMs } = await startMetronome(
      { firstBeatMs: 10, loopStartS: 0, loopEndS: 1, loopEnabled: true },
      { inputLatencyMs: 0, outputLatencyMs: 200 },
    );

    hostClock.advanceTime(2200);

    expect(listSoundTimesMs('metronome')).toEqual([310, 310]);
  });

  test('skips the clicks that a blocked thread made late', async () => {
    const { hostClock, playUntil, listSoundTimesMs } = await startMetronome();
    playUntil(500);

    hostClock.blockThread(1000);
    playUntil(2000);

    expect(listSoundTimesMs('metronome')).toEqual([400, 1900]);
  });

  test.each([
    [{ firstBeatMs: 390 }, [400, 890, 1390]],
    [{ firstBeatMs: 450 }, [400, 950, 1450]],
    [{ isMetronomeEnabled: false }, [400]],
  ])('replaces a queued click after %j', async (patch, expectedTimesMs) => {
    const { playUntil, updateVideo, listSoundTimesMs } = await startMetronome();
    playUntil(750);

    updateVideo(patch);
    playUntil(1500);

    expect(listSoundTimesMs('metronome')).toEqual(expectedTimesMs);
  });

  test('is on the beat again after an audio interruption', async () => {
    const fixture = await startMetronome();
    fixture.playUntil(500);

    fixture.audioDevice.simulateInterruption();
    fixture.hostClock.advanceTime(100);
    fixture.controller.play();
    fixture.playUntil(1500);

    expect(fixture.listSoundTimesMs('metronome')).toEqual([400, 900, 1400]);
  });
});
