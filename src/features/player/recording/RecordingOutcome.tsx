import type { ReactNode } from 'react';

import { TakeResultCard } from '../feedback/TakeResultCard';
import { usePlayer, usePracticeActions } from '../usePlayer';
import { SaveFailureSheet } from './SaveFailureSheet';
import { useRecordingOutcome } from './useRecordingOutcome';

/** Shows how a recording ended: its result, or the failure to save it. */
export function RecordingOutcome(): ReactNode {
  const { recording } = usePlayer().session;
  const { updateVideo } = usePracticeActions();
  const { savedTakeId, hasSaveFailed } = useRecordingOutcome();

  function recordAgain(speedPct: number | null): void {
    if (speedPct !== null) updateVideo({ speedPct });
    recording.startRecording();
  }

  return (
    <>
      <TakeResultCard
        takeId={savedTakeId}
        onClose={() => recording.dismissResult()}
        onAgain={recordAgain}
      />
      <SaveFailureSheet isVisible={hasSaveFailed} />
    </>
  );
}
