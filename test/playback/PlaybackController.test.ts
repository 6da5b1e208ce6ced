import { FAKE_PLATFORMS } from '../fakes/FakePlatform';
import { createPracticeFixture } from '../support/createPracticeFixture';

const LOOP = { loopStartS: 10, loopEndS: 15, loopEnabled: true };

function getClockErrorMs({ controller, nativePlayer }) {
  return Math.abs(controller.getVideoTimeMs() - nativePlayer.getTruePositionMs());
}

describe.each(FAKE_PLATFORMS)('on %s', (platform) => {
  async function startPlayback(videoTimeMs, video = {}) {
    const fixture = await createPracticeFixture({ platform, video });
    fixture.controller.seek(videoTimeMs);
    fixture.controller.play();
    fixture.hostClock.advanceTime(1000);
    return fixture;
  }

  test('returns the video time without reading the player', async () => {
    const { controller, nativePlayer } = await startPlayback(0);
    nativePlayer.timing.getReadCostMs = jest.fn(() => 0);

    controller.getVideoTimeMs();

    expect(nativePlayer.timing.getReadCostMs).not.toHaveBeenCalled();
  });

  test('reports the target until a seek finishes', async () => {
    const { controller, hostClock, nativePlayer } = await startPlayback(20_000);
    nativePlayer.timing.getSeekDurationMs = () => 300;

    controller.seek(20_900);
    hostClock.advanceTime(290);

    expect(controller.getVideoTimeMs()).toBe(20_900);
  });

  test.each([30, 300, 2500])('follows the player after a %i ms seek', async (durationMs) => {
    const fixture = await startPlayback(0);
    fixture.nativePlayer.timing.getSeekDurationMs = () => durationMs;

    fixture.controller.seek(30_000);
    fixture.hostClock.advanceTime(durationMs + 800);

    expect(getClockErrorMs(fixture)).toBeLessThan(2);
  });

  test.each([10, 50, 200])('follows the player after a change to %i%%', async (speedPct) => {
    const fixture = await startPlayback(0);

    fixture.updateVideo({ speedPct });
    fixture.hostClock.advanceTime(1000);

    expect(getClockErrorMs(fixture)).toBeLessThan(3);
  });

  test('stays paused when the speed changes', async () => {
    const { updateVideo, nativePlayer } = await createPracticeFixture({ platform });

    updateVideo({ speedPct: 50 });

    expect(nativePlayer.isPlaying).toBe(false);
  });

  test.each([
    ['during', 400],
    ['after', 1200],
  ])('follows the player %s a stall', async (_, elapsedMs) => {
    const fixture = await startPlayback(0);

    fixture.nativePlayer.simulateStall(500);
    fixture.hostClock.advanceTime(elapsedMs);

    expect(getClockErrorMs(fixture)).toBeLessThan(2);
  });

  test('pauses when the player has not moved for 5 s', async () => {
    const { controller, hostClock, nativePlayer } = await startPlayback(0);

    nativePlayer.pause();
    hostClock.advanceTime(5100);

    expect(controller.isPlaying).toBe(false);
  });

  test('seeks to A once each time it reaches B', async () => {
    const { hostClock, nativePlayer } = await startPlayback(9000, LOOP);
    nativePlayer.timing.getSeekDurationMs = () => 300;

    hostClock.advanceTime(12_000);

    expect(nativePlayer.seekTargetsMs).toEqual([9000, 10_000, 10_000]);
  });

  test('leaves its store unchanged while it loops', async () => {
    const { controller, hostClock } = await startPlayback(10_000, LOOP);
    const listener = jest.fn();
    controller.store.subscribe(listener);

    hostClock.advanceTime(12_000);

    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    [10, 8000],
    [1, 0],
  ])('starts a 2 s pre-roll before A at %i s from %i ms', async (loopStartS, expectedMs) => {
    const { nativePlayer } = await startPlayback(14_500, { ...LOOP, loopStartS, preRollS: 2 });

    expect(nativePlayer.seekTargetsMs).toEqual([14_500, expectedMs]);
  });

  test.each([0, 20])('repeats a loop whose B is the end with timers %i ms late', async (lateMs) => {
    const { hostClock, nativePlayer } = await startPlayback(58_000, {
      ...LOOP,
      loopStartS: 58,
      loopEndS: 60,
    });
    hostClock.getTimerLatenessMs = () => lateMs;

    hostClock.advanceTime(6000);

    expect(nativePlayer.seekTargetsMs).toEqual([58_000, 58_000, 58_000, 58_000]);
  });

  test('plays from A when the playhead is past B', async () => {
    const { nativePlayer } = await startPlayback(30_000, LOOP);

    expect(nativePlayer.seekTargetsMs).toEqual([30_000, 10_000]);
  });

  test('seeks to A when the loop is switched on past B', async () => {
    const { nativePlayer, updateVideo } = await startPlayback(30_000);

    updateVideo(LOOP);

    expect(nativePlayer.seekTargetsMs).toEqual([30_000, 10_000]);
  });

  test('pauses at the end of the video', async () => {
    const { controller } = await startPlayback(59_500);

    expect([controller.isPlaying, controller.getVideoTimeMs()]).toEqual([false, 60_000]);
  });

  test('plays from the start after the end of the video', async () => {
    const { controller } = await startPlayback(59_500);

    controller.play();

    expect(controller.getVideoTimeMs()).toBe(0);
  });

  test('holds the playhead while scrubbing', async () => {
    const { controller, hostClock, nativePlayer } = await startPlayback(10_000, LOOP);

    controller.setScrubbing(true);
    controller.seek(30_000);
    hostClock.advanceTime(1000);

    expect(nativePlayer.getTruePositionMs()).toBe(30_000);
  });

  test('continues playing after scrubbing', async () => {
    const { controller, hostClock, nativePlayer } = await startPlayback(0);

    controller.setScrubbing(true);
    controller.seek(30_000);
    controller.setScrubbing(false);
    hostClock.advanceTime(1040);

    expect(nativePlayer.getTruePositionMs()).toBe(31_000);
  });

  test.each([
    [3, 1050],
    [-3, 950],
    [-100, 0],
  ])('steps %i frames from 1000 ms to %i ms', async (frameCount, expectedMs) => {
    const { controller, hostClock } = await createPracticeFixture({ platform });
    controller.seek(1000);

    controller.stepFrames(frameCount);
    hostClock.advanceTime(1000);

    expect(controller.getVideoTimeMs()).toBe(expectedMs);
  });

  test('stays paused after returning from the background', async () => {
    const { services, hostClock, nativePlayer } = await startPlayback(0);

    services.system.appState.emit(false);
    services.system.appState.emit(true);
    hostClock.advanceTime(1000);

    expect(nativePlayer.isPlaying).toBe(false);
  });

  test('pauses on an audio interruption', async () => {
    const { audioDevice, nativePlayer } = await startPlayback(0);

    audioDevice.simulateInterruption();

    expect(nativePlayer.isPlaying).toBe(false);
  });

  test('reports a player failure', async () => {
    const { controller, nativePlayer } = await startPlayback(0);

    nativePlayer.simulateFailure();

    expect(controller.store.getState()).toMatchObject({ status: 'failed', isPlaying: false });
  });

  test('reports a refused audio activation', async () => {
    const fixture = await createPracticeFixture({ platform });
    fixture.audioDevice.failures.failOnce(/activate/);

    fixture.controller.play();
    await fixture.hostClock.advanceTimeAsync(0);

    expect(fixture.reportedErrors).toHaveLength(1);
  });
});
