import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../../ui/modals/ConfirmDialog';
import { MessageSheet } from '../../../ui/modals/MessageSheet';
import { usePlayer } from '../usePlayer';

/** Has no `onClose`, so a stray tap cannot give up the take. */
export function SaveFailureSheet({ isVisible }: { isVisible: boolean }): ReactNode {
  const { recording } = usePlayer().session;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MessageSheet
        isVisible={isVisible && !isConfirming}
        icon={HardDrive}
        title="Your take isn’t saved yet"
        message="Every tap is still here. If your phone is full, free up some space, then retry."
        actions={[
          { label: 'Retry', onPress: () => recording.retrySave() },
          { label: 'Don’t save', onPress: () => setIsConfirming(true) },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Give up on this take?"
        message="Its unsaved taps are lost. Any part that was already saved appears in Takes the next time you open the app."
        confirmLabel="Give up"
        isDestructive
        onConfirm={() => recording.dismissResult()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
