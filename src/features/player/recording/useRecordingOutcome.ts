import { useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { MAX_TAKE_EVENT_COUNT } from '../../../domain/limits';
import type { RecordingState } from '../../../playback/recording/RecordingState';
import { useShowNotice } from '../../../state/useNotice';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { usePlayer, useRecordingState } from '../usePlayer';

/** The outcomes that need a modal. The others are reported as notices. */
interface RecordingOutcome {
  savedTakeId: string | null;
  hasSaveFailed: boolean;
}

const UNSAVED_STATUSES: readonly RecordingState['status'][] = ['recording', 'saving', 'saveFailed'];

/** Reports the end of each recording, and delays leaving the Player until its take is saved. */
export function useRecordingOutcome(): RecordingOutcome {
  const { recording } = usePlayer().session;
  const showNotice = useShowNotice();
  const { formatCount } = useFormatter();
  const state = useRecordingState();
  const isFocused = useIsFocused();
  const [blockedExit, setBlockedExit] = useState<{ repeat: () => void } | null>(null);
  if (blockedExit !== null && state.status === 'saveFailed') setBlockedExit(null);
  const canShowModal = isFocused && blockedExit === null;

  usePreventRemove(UNSAVED_STATUSES.includes(state.status), (exit) => {
    recording.stopRecording();
    setBlockedExit(exit);
  });

  const reportState = useEffectEvent((nextState: RecordingState) => {
    if (nextState.status === 'idle') {
      blockedExit?.repeat();
    } else if (nextState.status === 'discarded') {
      showNotice({ message: 'No taps, so no take was saved. Tap on the video while it records.' });
      recording.dismissResult();
    } else if (nextState.status === 'saved' && !canShowModal) {
      showNotice({ message: `${nextState.take.name} is saved in Takes.` });
      recording.dismissResult();
    } else if (nextState.status === 'saved' && nextState.stopReason === 'eventLimit') {
      const limitText = formatCount(MAX_TAKE_EVENT_COUNT, 'tap');
      showNotice({
        message: `A take holds up to ${limitText}, so this one stopped and was saved.`,
      });
    } else if (nextState.status === 'saved' && nextState.stopReason === 'audioRouteChanged') {
      showNotice({ message: 'Your sound output changed, so this take stopped and was saved.' });
    } else if (nextState.status === 'saveFailed' && !canShowModal) {
      showNotice({
        type: 'error',
        message: 'Your take isn’t saved yet.',
        action: { label: 'Retry', onPress: () => recording.retrySave() },
      });
    }
  });
  useEffect(() => reportState(state), [state]);

  return {
    savedTakeId: canShowModal && state.status === 'saved' ? state.take.id : null,
    hasSaveFailed: canShowModal && state.status === 'saveFailed',
  };
}
