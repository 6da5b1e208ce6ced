import type * as ImageManipulator from 'expo-image-manipulator';
import type * as ExpoVideo from 'expo-video';
import type * as AudioApi from 'react-native-audio-api';

import type { HostClock } from '../services/HostClock';
import type { MediaInspector, Thumbnail } from '../services/MediaInspector';
import { loadSource } from './video/loadSource';

const LOAD_TIMEOUT_MS = 30_000;
export const MAX_THUMBNAIL_SIZE_PX = 480;
const THUMBNAIL_JPEG_QUALITY = 0.8;

interface MediaLibraries {
  video: Pick<typeof ExpoVideo, 'createVideoPlayer'>;
  audio: Pick<typeof AudioApi, 'getAudioDuration'>;
  image: Pick<typeof ImageManipulator, 'ImageManipulator' | 'SaveFormat'>;
}

export function createMediaInspector(
  { video, audio, image }: MediaLibraries,
  hostClock: HostClock,
): MediaInspector {
  /** Runs `readPlayer` on a temporary player. Returns null when `uri` does not load. */
  async function inspectVideo<Result>(
    uri: string,
    readPlayer: (player: ExpoVideo.VideoPlayer) => Promise<Result | null>,
  ): Promise<Result | null> {
    const player = video.createVideoPlayer(null);
    const sourceLoad = loadSource(player, uri);
    const cancelTimeout = hostClock.startTimer(LOAD_TIMEOUT_MS, sourceLoad.cancel);
    try {
      return (await sourceLoad.videoTrack) === null ? null : await readPlayer(player);
    } finally {
      cancelTimeout();
      player.release();
    }
  }

  /** expo-video returns an in-memory image, which only the manipulator can write to a file. */
  async function saveFrame(player: ExpoVideo.VideoPlayer, videoTimeMs: number): Promise<Thumbnail> {
    const [frame] = await player.generateThumbnailsAsync([videoTimeMs / 1000], {
      maxWidth: MAX_THUMBNAIL_SIZE_PX,
      maxHeight: MAX_THUMBNAIL_SIZE_PX,
    });
    const renderedImage = await image.ImageManipulator.manipulate(frame).renderAsync();
    const { uri, width, height } = await renderedImage.saveAsync({
      format: image.SaveFormat.JPEG,
      compress: THUMBNAIL_JPEG_QUALITY,
    });
    return { uri, widthPx: width, heightPx: height };
  }

  return {
    readVideoDurationMs: (uri) =>
      // An unknown duration is 0 on iOS and negative on Android.
      inspectVideo(uri, async ({ duration }) =>
        duration > 0 ? Math.round(duration * 1000) : null,
      ),
    readAudioDurationMs: (uri) =>
      audio.getAudioDuration(uri).then(
        (durationS) => Math.round(durationS * 1000),
        () => null,
      ),
    createThumbnail: (uri, videoTimeMs) =>
      inspectVideo(uri, (player) => saveFrame(player, videoTimeMs).catch(() => null)),
  };
}
