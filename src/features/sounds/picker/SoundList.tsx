import { FlashList, type FlashListRef } from '@shopify/flash-list';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BUILT_IN_SOUNDS } from '../../../domain/pad/builtInSounds';
import type { CustomSound } from '../../../domain/pad/customSound';
import type { NoteStyle } from '../../../domain/pad/noteStyle';
import { useCustomSoundListQuery } from '../../../state/queries';
import { DividedList } from '../../../ui/lists/DividedList';
import { Divider } from '../../../ui/lists/Divider';
import { ListRow } from '../../../ui/lists/ListRow';
import { SectionLabel } from '../../../ui/lists/SectionLabel';
import { SPACING } from '../../../ui/tokens';
import { EmptySoundList } from './EmptySoundList';
import { SoundRow, type SoundActions } from './SoundRow';

const ROW_HEIGHT_PT = 51;
const SECTION_LABELS_HEIGHT_PT = 68;

interface SoundListProps extends SoundActions {
  noteStyle: NoteStyle;
  onOpenMenu: (sound: CustomSound) => void;
}

/** The built-in sounds of a note type, followed by all custom sounds. */
export function SoundList({ noteStyle, onOpenMenu, ...actions }: SoundListProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<CustomSound>>(null);
  const query = useCustomSoundListQuery();
  const customSounds = query.data ?? [];
  const { type, soundRef } = noteStyle;
  const isMuted = noteStyle.volume === 0;
  const builtInSounds = BUILT_IN_SOUNDS.filter((sound) => sound.type === type);
  // FlashList has no intrinsic height, and a bottom sheet is as high as its content.
  const rowCount = (isMuted ? 1 : 0) + builtInSounds.length + Math.max(customSounds.length, 1);
  const height = (rowCount * ROW_HEIGHT_PT + SECTION_LABELS_HEIGHT_PT) * Math.max(fontScale, 1);

  // An added sound becomes the selected last row, which can be outside the viewport.
  const isLastRowSelected = customSounds.at(-1)?.id === soundRef;
  useEffect(() => {
    if (isLastRowSelected) listRef.current?.scrollToEnd({ animated: false });
  }, [isLastRowSelected, soundRef]);

  function scrollToSelectedRow(): void {
    const index = customSounds.findIndex(({ id }) => id === soundRef);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 1 });
  }

  return (
    <View role="radiogroup" aria-label="Sound" style={[styles.list, { height }]}>
      <FlashList
        ref={listRef}
        data={customSounds}
        onLoad={scrollToSelectedRow}
        keyExtractor={(sound) => sound.id}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            {isMuted && (
              <ListRow
                icon={VolumeX}
                title="Volume is 0"
                subtitle="Turn it up to hear these sounds."
              />
            )}
            <SectionLabel>Built in</SectionLabel>
            <DividedList>
              {builtInSounds.map((sound) => (
                <SoundRow
                  key={sound.id}
                  sound={sound}
                  isSelected={sound.id === soundRef}
                  hasMenuColumn={customSounds.length > 0}
                  {...actions}
                />
              ))}
            </DividedList>
            <SectionLabel>Your sounds</SectionLabel>
          </>
        }
        ListEmptyComponent={<EmptySoundList query={query} />}
        renderItem={({ item: sound }) => (
          <SoundRow
            sound={sound}
            isSelected={sound.id === soundRef}
            hasMenuColumn
            onOpenMenu={() => onOpenMenu(sound)}
            {...actions}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1 },
  content: { paddingHorizontal: SPACING.xl },
});
