import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Take } from '../../domain/take';
import { useRuntime } from '../../state/useRuntime';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { ConfirmDialog } from '../../ui/modals/ConfirmDialog';
import { useDismissalAction } from '../../ui/modals/useDismissalAction';
import { RenameDialog } from './RenameDialog';

export interface TakeAction {
  type: 'rename' | 'delete';
  take: Take;
}

interface TakeDialogsProps {
  /** Selects the visible dialog. */
  action: TakeAction | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function TakeDialogs({ action, onClose, onDeleted }: TakeDialogsProps): ReactNode {
  const { storage } = useRuntime();
  const { formatCount } = useFormatter();
  // Deleting can remove the screen that presents the dialog, so it waits for the dismissal.
  const { deferAction, runDeferredAction } = useDismissalAction();
  const deletion = useMutation({
    mutationFn: (takeId: string) => storage.takes.deleteTake(takeId),
    onSuccess: onDeleted,
  });
  const take = action?.take;

  return (
    <>
      <RenameDialog
        isVisible={action?.type === 'rename'}
        title="Rename take"
        initialName={take?.name ?? ''}
        onSubmit={(name) => take && storage.takes.renameTake(take.id, name)}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={action?.type === 'delete'}
        title="Delete this take?"
        message={
          take
            ? `“${take.name}” and its ${formatCount(take.eventCount, 'tap')} will be gone for good.`
            : ''
        }
        confirmLabel="Delete take"
        isDestructive
        onConfirm={() => take && deferAction(() => deletion.mutate(take.id))}
        onDismissed={runDeferredAction}
        onClose={onClose}
      />
    </>
  );
}
