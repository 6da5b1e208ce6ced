import type { VideoPlayer, VideoPlayerEvents } from 'expo-video';

/** The part of expo-video's player that playback uses. */
export interface NativeVideoPlayer extends Pick<
  VideoPlayer,
  | 'allowsExternalPlayback'
  | 'audioMixingMode'
  | 'currentTime'
  | 'pause'
  | 'play'
  | 'playbackRate'
  | 'preservesPitch'
  | 'release'
  | 'scrubbingModeOptions'
  | 'videoTrack'
  | 'volume'
> {
  replaceAsync(uri: string): Promise<void>;
  addListener<Name extends keyof VideoPlayerEvents>(
    eventName: Name,
    listener: VideoPlayerEvents[Name],
  ): { remove(): void };
}
