import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { RenameDialog } from '../../../components/dialogs/RenameDialog';
import type { CustomSound } from '../../../domain/pad/customSound';
import { useRuntime } from '../../../state/useRuntime';
import { ConfirmDialog } from '../../../ui/modals/ConfirmDialog';
import { MenuSheet } from '../../../ui/modals/MenuSheet';

interface CustomSoundMenuProps {
  /** Null hides the menu. */
  sound: CustomSound | null;
  onClose: () => void;
}

export function CustomSoundMenu({ sound, onClose }: CustomSoundMenuProps): ReactNode {
  const { customSounds } = useRuntime().storage;
  const [soundToRename, setSoundToRename] = useState<CustomSound | null>(null);
  const [soundToDelete, setSoundToDelete] = useState<CustomSound | null>(null);
  const deletion = useMutation({ mutationFn: (id: string) => customSounds.deleteSound(id) });

  return (
    <>
      <MenuSheet
        isVisible={sound !== null}
        title={sound?.name ?? ''}
        items={[
          { title: 'Rename', icon: Pencil, onPress: () => setSoundToRename(sound) },
          {
            title: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => setSoundToDelete(sound),
          },
        ]}
        onClose={onClose}
      />
      <RenameDialog
        isVisible={soundToRename !== null}
        title="Rename sound"
        initialName={soundToRename?.name ?? ''}
        onSubmit={(name) => soundToRename && customSounds.renameSound(soundToRename.id, name)}
        onClose={() => setSoundToRename(null)}
      />
      <ConfirmDialog
        isVisible={soundToDelete !== null}
        isDestructive
        title={`Delete “${soundToDelete?.name}”?`}
        message="Notes that use it go back to their default sound."
        confirmLabel="Delete sound"
        onConfirm={() => soundToDelete && deletion.mutate(soundToDelete.id)}
        onClose={() => setSoundToDelete(null)}
      />
    </>
  );
}
