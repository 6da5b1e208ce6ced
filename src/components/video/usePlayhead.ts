import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { PlaybackController } from '../../playback/PlaybackController';

/** Returns the video time in milliseconds as a shared value. It never re-renders the caller. */
export function usePlayhead(controller: PlaybackController): SharedValue<number> {
  const playheadMs = useSharedValue(0);

  useEffect(() => {
    let frameId: number | null = null;

    function cancelFrame(): void {
      if (frameId !== null) cancelAnimationFrame(frameId);
    }

    function updatePlayhead(): void {
      cancelFrame();
      playheadMs.set(controller.getVideoTimeMs());
      frameId = controller.isPlaying ? requestAnimationFrame(updatePlayhead) : null;
    }

    updatePlayhead();
    const unsubscribes = [
      controller.store.subscribe(updatePlayhead),
      controller.clock.subscribeToSegment(updatePlayhead),
    ];
    return () => {
      cancelFrame();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }, [controller, playheadMs]);

  return playheadMs;
}
