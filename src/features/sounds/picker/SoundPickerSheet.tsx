import FolderOpen from 'lucide-react-native/icons/folder-open';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { NOTE_TYPE_LABELS } from '../../../components/noteTypeLabels';
import type { CustomSound } from '../../../domain/pad/customSound';
import type { NoteStyle } from '../../../domain/pad/noteStyle';
import { Button } from '../../../ui/buttons/Button';
import { Chip } from '../../../ui/buttons/Chip';
import { useIsLandscape } from '../../../ui/layout/useIsLandscape';
import { MenuSheet } from '../../../ui/modals/MenuSheet';
import { Sheet } from '../../../ui/modals/Sheet';
import { CustomSoundMenu } from './CustomSoundMenu';
import { SoundImportFailureSheet } from './SoundImportFailureSheet';
import { SoundList } from './SoundList';
import type { SoundActions } from './SoundRow';
import { useSoundImport } from './useSoundImport';

interface SoundPickerSheetProps extends SoundActions {
  isVisible: boolean;
  noteStyle: NoteStyle;
  onClose: () => void;
}

export function SoundPickerSheet({
  isVisible,
  noteStyle,
  onClose,
  ...actions
}: SoundPickerSheetProps): ReactNode {
  const [menuSound, setMenuSound] = useState<CustomSound | null>(null);
  const [isOriginMenuVisible, setIsOriginMenuVisible] = useState(false);
  const { isImporting, failure, startImport, clearFailure } = useSoundImport(actions.onSelect);
  const isLandscape = useIsLandscape();
  const addControlProps = {
    label: isImporting ? 'Adding…' : 'Add sound',
    icon: Plus,
    onPress: () => setIsOriginMenuVisible(true),
  };

  return (
    <Sheet
      isVisible={isVisible}
      isScrollable={false}
      title={`${NOTE_TYPE_LABELS[noteStyle.type]} sound`}
      // In landscape, a footer would leave no height for the custom sounds.
      accessory={
        isLandscape && <Chip {...addControlProps} variant="tinted" isDisabled={isImporting} />
      }
      footer={
        !isLandscape && <Button {...addControlProps} variant="secondary" isBusy={isImporting} />
      }
      // The sheet stays open during an import, because it shows the outcome.
      onClose={isImporting ? undefined : onClose}
    >
      <SoundList noteStyle={noteStyle} onOpenMenu={setMenuSound} {...actions} />
      <CustomSoundMenu sound={menuSound} onClose={() => setMenuSound(null)} />
      <MenuSheet
        isVisible={isOriginMenuVisible}
        title="Add sound from"
        items={[
          { title: 'Music library', icon: Music, onPress: () => startImport('musicLibrary') },
          { title: 'Files', icon: FolderOpen, onPress: () => startImport('files') },
        ]}
        onClose={() => setIsOriginMenuVisible(false)}
      />
      <SoundImportFailureSheet
        failure={failure}
        onPickFile={() => startImport('files')}
        onClose={clearFailure}
      />
    </Sheet>
  );
}
