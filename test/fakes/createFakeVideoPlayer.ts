import { ExpoVideoPlayer } from '../../src/platform/video/ExpoVideoPlayer';
import type { VideoPlayer } from '../../src/services/VideoPlayer';
import { DEFAULT_VIDEO_TRACK } from './FakeFile';
import type { FakeFileStore } from './FakeFileStore';
import type { FakeHostClock } from './FakeHostClock';
import { FakeNativeVideoPlayer, type FakeVideoTiming } from './FakeNativeVideoPlayer';
import type { FakePlatform } from './FakePlatform';

const COMMON_TIMING = { getReadCostMs: (): number => 0, getSeekDurationMs: (): number => 40 };

const DEFAULT_TIMING: Record<FakePlatform, FakeVideoTiming> = {
  ios: { ...COMMON_TIMING, positionRefreshIntervalMs: 0, rateChangeDelayMs: 0 },
  android: { ...COMMON_TIMING, positionRefreshIntervalMs: 10, rateChangeDelayMs: 450 },
};

interface FakeVideoPlayerOptions {
  platform: FakePlatform;
  hostClock: FakeHostClock;
  timing?: Partial<FakeVideoTiming>;
  /** Without it, every URI loads as a video of `durationMs`. */
  fileStore?: FakeFileStore;
  durationMs?: number;
}

/** Returns the production adapter around a simulated native player. */
export function createFakeVideoPlayer({
  platform,
  hostClock,
  timing,
  fileStore,
  durationMs = DEFAULT_VIDEO_TRACK.durationMs,
}: FakeVideoPlayerOptions): { videoPlayer: VideoPlayer; nativePlayer: FakeNativeVideoPlayer } {
  const nativePlayer = new FakeNativeVideoPlayer(
    platform,
    hostClock,
    { ...DEFAULT_TIMING[platform], ...timing },
    (uri) =>
      fileStore ? fileStore.files.get(uri)?.videoTrack : { ...DEFAULT_VIDEO_TRACK, durationMs },
  );
  return { videoPlayer: new ExpoVideoPlayer(nativePlayer, platform), nativePlayer };
}
