import { useEffect, useState } from 'react';

import type { PlaybackController } from '../../playback/PlaybackController';

function readVideoTimeMs(controller: PlaybackController, resolutionMs: number): number {
  return Math.floor(Math.round(controller.getVideoTimeMs()) / resolutionMs) * resolutionMs;
}

/**
 * Returns the video time, truncated to a multiple of `resolutionMs`. During playback it re-renders
 * the caller as often as every clock sample, so call it only from a leaf component.
 */
export function useVideoTime(controller: PlaybackController, resolutionMs: number): number {
  const [videoTimeMs, setVideoTimeMs] = useState(() => readVideoTimeMs(controller, resolutionMs));

  useEffect(() => {
    const updateVideoTime = (): void => setVideoTimeMs(readVideoTimeMs(controller, resolutionMs));
    const unsubscribes = [
      controller.subscribeToSample(updateVideoTime),
      controller.clock.subscribeToSegment(updateVideoTime),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [controller, resolutionMs]);

  return videoTimeMs;
}
