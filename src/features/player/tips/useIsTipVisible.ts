import { useVideoListQuery } from '../../../state/queries';
import { usePreferences } from '../../../state/usePreferences';
import { useIsPlaying, useRecordingState } from '../usePlayer';

/** Tips show while the Player is idle, until the user hides them or has a take of any video. */
export function useIsTipVisible(): boolean {
  const hasHiddenTips = usePreferences(({ settings }) => settings.hasHiddenPlayerTips);
  const hasNoTakes = useVideoListQuery().data?.every(({ takeCount }) => takeCount === 0) ?? false;
  const isPlaying = useIsPlaying();
  const { status } = useRecordingState();
  return !hasHiddenTips && hasNoTakes && !isPlaying && status === 'idle';
}
