import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '../../ui/modals/ConfirmDialog';
import { useDismissalAction } from '../../ui/modals/useDismissalAction';
import { RenameDialog } from './RenameDialog';

export interface ItemAction<Item> {
  type: 'rename' | 'delete';
  item: Item;
}

export interface ItemDialogsProps<Item> {
  /** Selects the visible dialog. */
  action: ItemAction<Item> | null;
  renameTitle: string;
  getName: (item: Item) => string;
  /** Returns the sentence that tells the user what a deletion affects. */
  describeDeletion: (item: Item) => string;
  onRename: (item: Item, name: string) => Promise<unknown>;
  onDelete: (item: Item) => Promise<unknown>;
  onDeleted?: () => void;
  onClose: () => void;
}

/** The Rename and Delete dialogs of a video, take, section or custom sound. */
export function ItemDialogs<Item>({
  action,
  renameTitle,
  getName,
  describeDeletion,
  onRename,
  onDelete,
  onDeleted,
  onClose,
}: ItemDialogsProps<Item>): ReactNode {
  // Deleting can remove the view that presents the dialog, so it waits for the dismissal.
  const { deferAction, runDeferredAction } = useDismissalAction();
  const deleteMutation = useMutation({ mutationFn: onDelete, onSuccess: onDeleted });
  const name = action === null ? '' : getName(action.item);

  return (
    <>
      <RenameDialog
        isVisible={action?.type === 'rename'}
        title={renameTitle}
        initialName={name}
        onSubmit={(newName) => action && onRename(action.item, newName)}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={action?.type === 'delete'}
        title={`Delete “${name}”?`}
        message={action === null ? '' : describeDeletion(action.item)}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => action && deferAction(() => deleteMutation.mutate(action.item))}
        onDismissed={runDeferredAction}
        onClose={onClose}
      />
    </>
  );
}
