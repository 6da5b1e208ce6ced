import { FAKE_PLATFORMS } from '../../fakes/FakePlatform';
import { createPracticeFixture } from '../../support/createPracticeFixture';
import { VIDEO_ID } from '../../support/buildVideo';
import { openTestStorage } from '../../support/storageFixtures';

const LOOP = { loopStartS: 10, loopEndS: 12, loopEnabled: true };
const COUNTDOWN_MS = 1800;

describe.each(FAKE_PLATFORMS)('on %s', (platform) => {
  async function startTake(video = {}, latencyProfile = null) {
    const fixture = await createPracticeFixture({ platform, video, latencyProfile });
    fixture.recording.startRecording();
    fixture.hostClock.advanceTime(COUNTDOWN_MS);
    return fixture;
  }

  test.each([
    [50, 1980],
    [100, 1960],
    [200, 1920],
  ])('stores a touch delivered 40 ms late at %i%% as %i ms', async (speedPct, expectedMs) => {
    const { hostClock, playUntil, tapPad, saveTake } = await startTake({ speedPct });
    playUntil(2000);

    tapPad({ hostTimeMs: hostClock.getHostTimeMs() - 40 });

    expect((await saveTake()).events).toMatchObject([
      { videoTimeMs: expectedMs, hasValidTiming: true },
    ]);
  });

  test('stores true times on both sides of a stall too short to detect', async () => {
    const { nativePlayer, playUntil, tapAt, saveTake } = await startTake();
    tapAt([1000]);
    playUntil(1600);

    nativePlayer.simulateStall(35);
    tapAt([1700]);
    playUntil(4500);

    expect((await saveTake()).events).toMatchObject([{ videoTimeMs: 1000 }, { videoTimeMs: 1700 }]);
  });

  test('stores a flick once, at its touch-down', async () => {
    const { playUntil, pressPad, saveTake } = await startTake();
    playUntil(1000);

    const continueGesture = pressPad({ x: 0.2, y: 0.7 });
    continueGesture({ phase: 'recognize', type: 'flick', y: 0.4, flickAngleDeg: 90 });
    playUntil(1120);
    continueGesture();

    expect((await saveTake()).events).toMatchObject([
      { type: 'flick', videoTimeMs: 1000, durationMs: 120, x: 0.2, y: 0.7, flickAngleDeg: 90 },
    ]);
  });

  test('begins a pass at each loop wrap', async () => {
    const { tapAt, saveTake } = await startTake({ ...LOOP, preRollS: 1 });

    tapAt([11_000, 11_000]);

    expect((await saveTake()).passes).toEqual([
      { passIndex: 0, startMs: 9000, endMs: 12_000, speedPct: 100 },
      { passIndex: 1, startMs: 9000, endMs: 11_000, speedPct: 100 },
    ]);
  });

  test('begins a pass at a speed change', async () => {
    const { tapAt, updateVideo, saveTake } = await startTake();
    tapAt([1000]);

    updateVideo({ speedPct: 50 });
    tapAt([3000]);

    expect((await saveTake()).passes).toEqual([
      { passIndex: 0, startMs: 0, endMs: 1000, speedPct: 100 },
      { passIndex: 1, startMs: 1000, endMs: 3000, speedPct: 50 },
    ]);
  });

  test('begins one pass for consecutive seeks', async () => {
    const { controller, tapAt, saveTake } = await startTake();
    tapAt([1000]);

    controller.seek(20_000);
    controller.seek(30_000);
    tapAt([31_000]);

    expect((await saveTake()).passes).toMatchObject([{ startMs: 0 }, { startMs: 30_000 }]);
  });

  test.each([
    [50, 0, { passIndex: 0, videoTimeMs: 12_050 }],
    [170, 0, { passIndex: 1, videoTimeMs: 9970 }],
    [260, 250, { passIndex: 0, videoTimeMs: 12_260 }],
  ])(
    'gives a tap %i ms after B, with %i ms of latency, to the nearer pass',
    async (delayMs, inputLatencyMs, expected) => {
      const fixture = await startTake(LOOP, { inputLatencyMs, outputLatencyMs: 0 });
      fixture.nativePlayer.timing.getSeekDurationMs = () => 200;
      fixture.playUntil(11_900);

      fixture.hostClock.advanceTime(100 + delayMs);
      fixture.tapPad();
      fixture.playUntil(11_500);

      expect((await fixture.saveTake()).events).toMatchObject([
        { ...expected, hasValidTiming: true },
      ]);
    },
  );

  test('ends a hold with its pass', async () => {
    const { playUntil, pressPad, saveTake } = await startTake(LOOP);
    playUntil(11_400);

    const continueGesture = pressPad();
    continueGesture({ phase: 'recognize', type: 'hold' });
    playUntil(10_500);
    continueGesture();

    expect((await saveTake()).events).toMatchObject([{ type: 'hold', durationMs: 600 }]);
  });

  test('stores a hold that is still down at the stop', async () => {
    const { playUntil, pressPad, saveTake } = await startTake();
    playUntil(1000);

    pressPad()({ phase: 'recognize', type: 'hold' });
    playUntil(8000);

    expect((await saveTake()).events).toMatchObject([{ type: 'hold', durationMs: 7000 }]);
  });

  test.each([
    ['while paused', ({ controller }) => controller.pause()],
    ['during a stall', ({ nativePlayer }) => nativePlayer.simulateStall(1000)],
    ['within 600 ms of a speed change', ({ updateVideo }) => updateVideo({ speedPct: 50 })],
  ])('stores a tap made %s without valid timing', async (_, disturbPlayback) => {
    const fixture = await startTake();
    fixture.playUntil(1000);

    disturbPlayback(fixture);
    fixture.hostClock.advanceTime(590);
    fixture.tapPad();
    fixture.hostClock.advanceTime(1000);

    expect((await fixture.saveTake()).events).toMatchObject([{ hasValidTiming: false }]);
  });

  test('loses less than 5 s when the app is killed', async () => {
    const { services, hostClock, tapAt } = await startTake();
    tapAt([1000, 4400, 8900]);
    await hostClock.advanceTimeAsync(0);

    const { storage } = await openTestStorage(services);

    expect(await storage.takes.listTakes(VIDEO_ID)).toMatchObject([{ eventCount: 2 }]);
  });

  test('writes a failed batch with the next one', async () => {
    const { services, hostClock, tapAt, saveTake } = await startTake();
    services.failures.failOnce(/insert into "tap_events"/);
    tapAt([1000, 6000]);
    await hostClock.advanceTimeAsync(0);

    expect((await saveTake()).events).toMatchObject([{ videoTimeMs: 1000 }, { videoTimeMs: 6000 }]);
  });
});
