import type { VideoTrack } from 'expo-video';

import type { NativeVideoPlayer } from './NativeVideoPlayer';

export interface SourceLoad {
  /** Null when the file has no playable video track, or the load was canceled. */
  videoTrack: Promise<VideoTrack | null>;
  cancel(): void;
}

/**
 * Loads `uri` until the player is ready. `replaceAsync` resolves before the file is read, and
 * `sourceLoad` precedes `readyToPlay` on Android but can follow it on iOS, so both are awaited.
 */
export function loadSource(player: NativeVideoPlayer, uri: string): SourceLoad {
  let cancel = (): void => {};
  const videoTrack = new Promise<VideoTrack | null>((resolve) => {
    let availableTracks: VideoTrack[] | null = null;
    let isReady = false;
    let hasRetried = false;

    const subscriptions = [
      player.addListener('sourceLoad', ({ videoSource, availableVideoTracks }) => {
        // iOS also emits this for the empty source of a new player.
        if (videoSource) availableTracks = availableVideoTracks;
        finishLoadIfReady();
      }),
      player.addListener('statusChange', ({ status }) => {
        isReady ||= status === 'readyToPlay';
        if (status === 'error') finishLoad(null);
        else if (status === 'idle') retryLoadOnce();
        else finishLoadIfReady();
      }),
    ];

    /** A new iOS player clears its source on another thread, which can cancel its first load. */
    function retryLoadOnce(): void {
      if (hasRetried) return;
      hasRetried = true;
      player.replaceAsync(uri).catch(cancel);
    }

    function finishLoadIfReady(): void {
      if (!isReady || availableTracks === null) return;
      // Android marks a track above the decoder's advertised limits as unsupported, yet plays it.
      finishLoad(availableTracks.find((track) => track.isSupported) ?? player.videoTrack ?? null);
    }

    function finishLoad(track: VideoTrack | null): void {
      subscriptions.splice(0).forEach((subscription) => subscription.remove());
      resolve(track);
    }

    cancel = () => finishLoad(null);
    player.replaceAsync(uri).catch(cancel);
  });
  return { videoTrack, cancel };
}
