import { useEffect, useState, type ComponentType } from 'react';

import type { Video } from '../../domain/video';
import { PlaybackController } from '../../playback/PlaybackController';
import { useRuntime } from '../../state/useRuntime';
import { useServices } from '../../state/useServices';

type VideoPlayback =
  | { status: 'loading' }
  | { status: 'ready' | 'failed'; controller: PlaybackController; VideoSurface: ComponentType };

/** Loads `video`, paused, into a player that the caller owns until it unmounts. */
export function useVideoPlayback({ fileUri, durationMs }: Video): VideoPlayback {
  const services = useServices();
  const { errorReporter, storage } = useRuntime();
  const [playback, setPlayback] = useState<VideoPlayback>({ status: 'loading' });

  useEffect(() => {
    const { videoPlayer, VideoSurface } = services.createVideoPlayer();
    const controller = new PlaybackController({
      services,
      videoPlayer,
      onAudioError: errorReporter.reportAudioError,
    });
    const unsubscribe = controller.store.subscribe(({ status, isPlaying }, previousState) => {
      storage.summaryUpdater.setSuspended(isPlaying);
      if (status !== previousState.status) setPlayback({ status, controller, VideoSurface });
    });
    controller
      .load(services.fileStore.getUri(fileUri), durationMs)
      .catch(errorReporter.reportLoadError);
    return () => {
      controller.dispose();
      unsubscribe();
    };
  }, [durationMs, errorReporter, fileUri, services, storage]);

  return playback;
}
