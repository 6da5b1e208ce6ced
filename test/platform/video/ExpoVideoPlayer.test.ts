import { createFakeVideoPlayer } from '../../fakes/createFakeVideoPlayer';
import { buildVideoFile } from '../../fakes/FakeFile';
import { FakeFileStore } from '../../fakes/FakeFileStore';
import { FakeHostClock } from '../../fakes/FakeHostClock';
import { FAKE_PLATFORMS } from '../../fakes/FakePlatform';

describe.each(FAKE_PLATFORMS)('ExpoVideoPlayer on %s', (platform) => {
  async function createPlayerFixture() {
    const hostClock = new FakeHostClock();
    const fileStore = new FakeFileStore();
    const uri = fileStore.addFile('a.mp4', buildVideoFile({ durationMs: 10_000, frameRateHz: 30 }));
    const { videoPlayer, nativePlayer } = createFakeVideoPlayer({ platform, hostClock, fileStore });
    const events = [];
    videoPlayer.subscribe((event) => events.push(event));
    const loadResult = await videoPlayer.load(uri);
    return { hostClock, fileStore, uri, videoPlayer, nativePlayer, events, loadResult };
  }

  test('reports the frame rate of a loaded video', async () => {
    const { loadResult } = await createPlayerFixture();

    expect(loadResult).toEqual({ status: 'loaded', frameRateHz: 30 });
  });

  test('reports a missing file through the load result only', async () => {
    const { videoPlayer, events } = await createPlayerFixture();

    expect(await videoPlayer.load('file:///missing.mp4')).toEqual({ status: 'unreadable' });
    expect(events).toEqual([]);
  });

  test.each([
    ['aboveLimits', 'loaded'],
    ['none', 'unreadable'],
  ])('reports a track whose decoder support is %s as %s', async (decoderSupport, status) => {
    const { videoPlayer, fileStore } = await createPlayerFixture();
    const uri = fileStore.addFile('b.mp4', buildVideoFile({ decoderSupport }));

    expect(await videoPlayer.load(uri)).toMatchObject({ status });
  });

  test('repeats a load that the player cancels', async () => {
    const { videoPlayer, nativePlayer, uri } = await createPlayerFixture();
    nativePlayer.shouldCancelNextLoad = true;

    expect(await videoPlayer.load(uri)).toMatchObject({ status: 'loaded' });
  });

  test('stays paused after a press of the headset play button', async () => {
    const { nativePlayer } = await createPlayerFixture();

    nativePlayer.simulateHeadsetPlayButton();

    expect(nativePlayer.isPlaying).toBe(false);
  });

  test('emits failed for an error after loading', async () => {
    const { nativePlayer, events } = await createPlayerFixture();

    nativePlayer.simulateFailure();

    expect(events).toEqual(['failed']);
  });

  test('preserves the pitch', async () => {
    const { nativePlayer } = await createPlayerFixture();

    expect(nativePlayer.preservesPitch).toBe(true);
  });

  test('keeps the picture on the device', async () => {
    const { nativePlayer } = await createPlayerFixture();

    expect(nativePlayer.allowsExternalPlayback).toBe(false);
  });

  test('does not compete for audio focus', async () => {
    const { nativePlayer } = await createPlayerFixture();

    expect(nativePlayer.audioMixingMode).toBe('mixWithOthers');
  });

  test('stays paused when the rate changes', async () => {
    const { videoPlayer, hostClock } = await createPlayerFixture();

    videoPlayer.setPlaybackRate(0.5);
    hostClock.advanceTime(1000);

    expect(videoPlayer.getPositionMs()).toBe(0);
  });

  test('plays at the rate that was set while paused', async () => {
    const { videoPlayer, hostClock } = await createPlayerFixture();

    videoPlayer.setPlaybackRate(0.5);
    videoPlayer.play();
    hostClock.advanceTime(1000);

    expect(videoPlayer.getPositionMs()).toBe(500);
  });

  test('stays paused after a seek from the end', async () => {
    const { videoPlayer, hostClock, events } = await createPlayerFixture();
    videoPlayer.play();
    hostClock.advanceTime(10_000);

    videoPlayer.seek(2000);
    hostClock.advanceTime(1000);

    expect(events).toEqual(['playedToEnd']);
    expect(videoPlayer.getPositionMs()).toBe(2000);
  });

  test('reaches the target of a drag that ends where the previous drag ended', async () => {
    const { videoPlayer, hostClock } = await createPlayerFixture();
    const dragTo = (videoTimeMs) => {
      videoPlayer.setScrubbing(true);
      videoPlayer.seek(videoTimeMs);
      videoPlayer.setScrubbing(false);
      hostClock.advanceTime(100);
    };
    dragTo(3000);
    videoPlayer.seek(8000);
    hostClock.advanceTime(100);

    dragTo(3000);

    expect(videoPlayer.getPositionMs()).toBe(3000);
  });

  test('leaves no listener when released during a load', async () => {
    const { videoPlayer, nativePlayer, uri } = await createPlayerFixture();
    const pendingLoad = videoPlayer.load(uri);

    videoPlayer.release();

    expect(await pendingLoad).toEqual({ status: 'unreadable' });
    expect(nativePlayer.listenerCount).toBe(0);
  });

  test.each([
    ['play', undefined],
    ['pause', undefined],
    ['seek', 1000],
    ['getPositionMs', undefined],
    ['setPlaybackRate', 2],
    ['setScrubbing', true],
    ['release', undefined],
  ])('ignores %s after release', async (methodName, argument) => {
    const { videoPlayer } = await createPlayerFixture();

    videoPlayer.release();

    expect(() => videoPlayer[methodName](argument)).not.toThrow();
  });
});
