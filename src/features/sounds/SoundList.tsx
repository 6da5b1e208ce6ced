import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BUILT_IN_SOUNDS } from '../../domain/builtInSounds';
import type { CustomSound } from '../../domain/customSound';
import type { NoteStyle } from '../../domain/noteStyle';
import { useCustomSoundListQuery } from '../../state/queries';
import { DividedList } from '../../ui/DividedList';
import { Divider } from '../../ui/Divider';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';
import { SoundRow, type SoundActions } from './SoundRow';

const ROW_HEIGHT_PT = 51;
const SECTION_LABELS_HEIGHT_PT = 68;
const EMPTY_MESSAGES = {
  pending: 'Loading your sounds…',
  error: 'Your sounds couldn’t be loaded. Reopen this screen to try again.',
  success: 'Add your game’s hit sound, or any short clip.',
};

interface SoundListProps extends SoundActions {
  noteStyle: NoteStyle;
  onOpenMenu: (sound: CustomSound) => void;
}

/** The built-in sounds of a note type, followed by all custom sounds. */
export function SoundList({ noteStyle, onOpenMenu, ...actions }: SoundListProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { data: customSounds = [], status } = useCustomSoundListQuery();
  const { type, soundRef } = noteStyle;
  const builtInSounds = BUILT_IN_SOUNDS.filter((sound) => sound.type === type);
  // FlashList has no intrinsic height, and a bottom sheet is as high as its content.
  const rowCount = builtInSounds.length + Math.max(customSounds.length, 1);
  const height = (rowCount * ROW_HEIGHT_PT + SECTION_LABELS_HEIGHT_PT) * Math.max(fontScale, 1);

  return (
    <View role="radiogroup" aria-label="Sound" style={[styles.list, { height }]}>
      <FlashList
        data={customSounds}
        keyExtractor={(sound) => sound.id}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <SectionLabel>Built in</SectionLabel>
            <DividedList>
              {builtInSounds.map((sound) => (
                <SoundRow
                  key={sound.id}
                  sound={sound}
                  isSelected={sound.id === soundRef}
                  {...actions}
                />
              ))}
            </DividedList>
            <SectionLabel>Your sounds</SectionLabel>
          </>
        }
        ListEmptyComponent={<Text color={COLORS.textSecondary}>{EMPTY_MESSAGES[status]}</Text>}
        renderItem={({ item: sound }) => (
          <SoundRow
            sound={sound}
            isSelected={sound.id === soundRef}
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
