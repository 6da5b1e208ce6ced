import type { ReactNode } from 'react';

import { useOpenSystemSettings } from '../../../state/useOpenSystemSettings';
import { Message } from '../../../ui/display/Message';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Sheet } from '../../../ui/modals/Sheet';
import { useDismissalAction } from '../../../ui/modals/useDismissalAction';
import { describeImportFailure } from './describeImportFailure';
import type { ImportFailure } from './VideoImportFlow';

interface ImportFailureSheetProps {
  /** Null hides the sheet. */
  failure: ImportFailure | null;
  onChooseVideo: () => void;
  onClose: () => void;
}

export function ImportFailureSheet({
  failure,
  onChooseVideo,
  onClose,
}: ImportFailureSheetProps): ReactNode {
  const formatter = useFormatter();
  const { deferAction, runDeferredAction } = useDismissalAction();
  const openSystemSettings = useOpenSystemSettings();
  const nextStep =
    failure?.status === 'denied'
      ? { label: 'Open Settings', action: openSystemSettings }
      : { label: 'Choose another video', action: onChooseVideo };

  function startNextStep(): void {
    deferAction(nextStep.action);
    onClose();
  }

  return (
    <Sheet isVisible={failure !== null} onClose={onClose} onDismissed={runDeferredAction}>
      {failure !== null && (
        <Message
          {...describeImportFailure(failure, formatter)}
          actions={[
            { label: nextStep.label, onPress: startNextStep },
            { label: 'Close', onPress: onClose },
          ]}
        />
      )}
    </Sheet>
  );
}
