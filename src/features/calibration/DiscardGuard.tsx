import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../ui/modals/ConfirmDialog';
import { useDismissalAction } from '../../ui/modals/useDismissalAction';

/** Asks for confirmation before any navigation removes the screen while `hasUnsavedValues`. */
export function DiscardGuard({ hasUnsavedValues }: { hasUnsavedValues: boolean }): ReactNode {
  const [blockedExit, setBlockedExit] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const { deferAction, runDeferredAction } = useDismissalAction();
  usePreventRemove(hasUnsavedValues && !isDiscarded, setBlockedExit);

  function discardValues(): void {
    if (blockedExit === null) return;
    setIsDiscarded(true);
    deferAction(blockedExit.repeat);
  }

  return (
    <ConfirmDialog
      isVisible={blockedExit !== null}
      title="Leave without saving?"
      message="This calibration isn’t saved yet. If you leave, you’ll have to do it again."
      cancelLabel="Stay"
      confirmLabel="Leave"
      isDestructive
      onConfirm={discardValues}
      onClose={() => setBlockedExit(null)}
      onDismissed={runDeferredAction}
    />
  );
}
