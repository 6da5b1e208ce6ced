import { useStore } from 'zustand';

import type { PressableProps } from '../../../ui/touch/Pressable';
import { usePlayer, useRecordingState } from '../usePlayer';

/** Returns the label and action of the button that starts, cancels and stops a recording. */
export function useRecordButtonProps(): Pick<
  PressableProps,
  'aria-label' | 'haptic' | 'isDisabled' | 'onPress'
> {
  const { session, toggleRecording } = usePlayer();
  const isReady = useStore(session.controller.store, (state) => state.status === 'ready');
  const { status } = useRecordingState();
  const commonProps = { haptic: 'impact', onPress: toggleRecording } as const;

  if (status === 'countdown') return { ...commonProps, 'aria-label': 'Cancel recording' };
  if (status === 'recording') return { ...commonProps, 'aria-label': 'Stop recording' };
  return { ...commonProps, 'aria-label': 'Record', isDisabled: !isReady || status === 'saving' };
}
