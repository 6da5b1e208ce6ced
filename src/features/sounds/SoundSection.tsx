import Music from 'lucide-react-native/icons/music';
import { useState, type ReactNode } from 'react';

import { VolumeRow } from '../../components/audio/VolumeRow';
import { BUILT_IN_SOUNDS } from '../../domain/pad/builtInSounds';
import type { NoteStyle } from '../../domain/pad/noteStyle';
import { useCustomSoundListQuery } from '../../state/queries';
import { usePreferenceActions } from '../../state/usePreferences';
import { Card } from '../../ui/layout/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { SectionLabel } from '../../ui/lists/SectionLabel';
import { SoundPickerSheet } from './picker/SoundPickerSheet';
import { useSoundAudition } from './useSoundAudition';

export function SoundSection({ noteStyle }: { noteStyle: NoteStyle }): ReactNode {
  const { type, soundRef } = noteStyle;
  const { updateNoteStyle } = usePreferenceActions();
  const { data: customSounds = [] } = useCustomSoundListQuery();
  const auditionSound = useSoundAudition(type);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const sound = [...BUILT_IN_SOUNDS, ...customSounds].find(({ id }) => id === soundRef);

  function selectSound(selectedSoundRef: string): void {
    updateNoteStyle(type, { soundRef: selectedSoundRef });
    auditionSound(selectedSoundRef);
  }

  return (
    <>
      <SectionLabel isInset>Sound</SectionLabel>
      <Card isList>
        <ListRow
          icon={Music}
          title={sound?.name ?? 'Your sound'}
          value="Change"
          hasChevron
          onPress={() => setIsPickerVisible(true)}
        />
        <VolumeRow channel={type} label="Volume" />
      </Card>
      <SoundPickerSheet
        isVisible={isPickerVisible}
        noteStyle={noteStyle}
        onSelect={selectSound}
        onAudition={auditionSound}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
