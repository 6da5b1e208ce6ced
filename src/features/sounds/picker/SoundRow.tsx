import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CustomSound } from '../../../domain/pad/customSound';
import { IconButton } from '../../../ui/buttons/IconButton';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { ListRow } from '../../../ui/lists/ListRow';
import { MIN_TOUCH_TARGET_PT, SPACING } from '../../../ui/tokens';

export interface SoundActions {
  onSelect: (soundRef: string) => void;
  onAudition: (soundRef: string) => void;
}

interface SoundRowProps extends SoundActions {
  sound: Pick<CustomSound, 'id' | 'name' | 'durationMs'>;
  isSelected: boolean;
  /** Reserves the menu button's width, which aligns rows that have one with rows that do not. */
  hasMenuColumn: boolean;
  onOpenMenu?: () => void;
}

export function SoundRow({
  sound,
  isSelected,
  hasMenuColumn,
  onSelect,
  onAudition,
  onOpenMenu,
}: SoundRowProps): ReactNode {
  const { formatFixedSeconds } = useFormatter();

  return (
    <View style={styles.row}>
      <IconButton
        icon={Play}
        label={`Play ${sound.name}`}
        variant="plain"
        isFilled
        onPress={() => onAudition(sound.id)}
      />
      <View style={styles.option}>
        <ListRow
          title={sound.name}
          value={formatFixedSeconds(sound.durationMs)}
          isSelected={isSelected}
          onPress={() => onSelect(sound.id)}
        />
      </View>
      {hasMenuColumn && (
        <View style={styles.menuColumn}>
          {onOpenMenu && (
            <IconButton
              icon={Ellipsis}
              label={`Options for ${sound.name}`}
              variant="plain"
              onPress={onOpenMenu}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md },
  option: { flex: 1 },
  menuColumn: { width: MIN_TOUCH_TARGET_PT, marginRight: -SPACING.md },
});
