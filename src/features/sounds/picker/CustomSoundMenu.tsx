import { useState, type ReactNode } from 'react';

import { ItemDialogs, type ItemAction } from '../../../components/dialogs/ItemDialogs';
import { ItemMenu } from '../../../components/dialogs/ItemMenu';
import type { CustomSound } from '../../../domain/pad/customSound';
import { useRuntime } from '../../../state/useRuntime';

interface CustomSoundMenuProps {
  /** Null hides the menu. */
  sound: CustomSound | null;
  onClose: () => void;
}

export function CustomSoundMenu({ sound, onClose }: CustomSoundMenuProps): ReactNode {
  const { customSounds } = useRuntime().storage;
  const [action, setAction] = useState<ItemAction<CustomSound> | null>(null);

  return (
    <>
      <ItemMenu
        isVisible={sound !== null}
        title={sound?.name ?? ''}
        onSelect={(type) => sound && setAction({ type, item: sound })}
        onClose={onClose}
      />
      <ItemDialogs
        action={action}
        renameTitle="Rename sound"
        getName={({ name }) => name}
        describeDeletion={() => 'Notes that use it go back to their default sound.'}
        onRename={({ id }, name) => customSounds.renameSound(id, name)}
        onDelete={({ id }) => customSounds.deleteSound(id)}
        onClose={() => setAction(null)}
      />
    </>
  );
}
