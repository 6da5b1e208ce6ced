import { createMediaInspector } from '../../src/platform/createMediaInspector';
import { createFakeVideoPlayer } from '../fakes/createFakeVideoPlayer';
import { buildVideoFile } from '../fakes/FakeFile';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { FakeHostClock } from '../fakes/FakeHostClock';
import { FAKE_PLATFORMS } from '../fakes/FakePlatform';

const imageLibrary = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: ({ width, height }) => ({
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `file:///cache/frame.${format}`, width, height }),
      }),
    }),
  },
};

describe.each(FAKE_PLATFORMS)('on %s', (platform) => {
  function createInspectorFixture() {
    const hostClock = new FakeHostClock();
    const fileStore = new FakeFileStore();
    const uri = fileStore.addFile('a.mp4', buildVideoFile({ durationMs: 20_600.4 }));
    const { nativePlayer } = createFakeVideoPlayer({ platform, hostClock, fileStore });
    // iOS returns no thumbnail until the item has loaded.
    let frames = [];
    nativePlayer.addListener('statusChange', () => (frames = [{ width: 480, height: 270 }]));
    nativePlayer.generateThumbnailsAsync = async () => frames;
    const libraries = {
      video: { createVideoPlayer: () => nativePlayer },
      audio: { getAudioDuration: () => Promise.reject(new Error('Duration is unavailable')) },
      image: imageLibrary,
    };
    return { inspector: createMediaInspector(libraries, hostClock), nativePlayer, hostClock, uri };
  }

  test('reads a video duration in whole milliseconds', async () => {
    const { inspector, uri } = createInspectorFixture();

    expect(await inspector.readVideoDurationMs(uri)).toBe(20_600);
  });

  test('saves a thumbnail once the video has loaded', async () => {
    const { inspector, uri } = createInspectorFixture();

    expect(await inspector.createThumbnail(uri, 1000)).toEqual({
      uri: 'file:///cache/frame.jpeg',
      widthPx: 480,
      heightPx: 270,
    });
  });

  test.each(['readVideoDurationMs', 'readAudioDurationMs', 'createThumbnail'])(
    '%s returns null for an unreadable file',
    async (methodName) => {
      const { inspector } = createInspectorFixture();

      expect(await inspector[methodName]('file:///damaged', 0)).toBeNull();
    },
  );

  test('times out when the video never loads', async () => {
    const { inspector, nativePlayer, hostClock, uri } = createInspectorFixture();
    nativePlayer.replaceAsync = async () => {};

    const pendingDuration = inspector.readVideoDurationMs(uri);
    hostClock.advanceTime(30_000);

    expect(await pendingDuration).toBeNull();
  });

  test('releases its temporary player', async () => {
    const { inspector, nativePlayer, uri } = createInspectorFixture();

    await inspector.readVideoDurationMs(uri);

    expect(nativePlayer.isReleased).toBe(true);
  });

  test('cancels its timeout once the video has loaded', async () => {
    const { inspector, hostClock, uri } = createInspectorFixture();

    await inspector.readVideoDurationMs(uri);

    expect(hostClock.pendingTimerCount).toBe(0);
  });
});
