import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { COLORS, RADII, SPACING } from '../tokens';
import { Pressable } from '../touch/Pressable';

interface SwipeActionsProps {
  translationPt: SharedValue<number>;
  isOpen: boolean;
  isCompact: boolean;
  onRename: () => void;
  onDelete: () => void;
}

const ACTION_WIDTH_PT = 72;
const ACTIONS_WIDTH_PT = 2 * (ACTION_WIDTH_PT + SPACING.sm);

/** Moves with the row, so the row needs no opaque background to hide it. */
export function SwipeActions({
  translationPt,
  isOpen,
  isCompact,
  onRename,
  onDelete,
}: SwipeActionsProps): ReactNode {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translationPt.get() + ACTIONS_WIDTH_PT }],
  }));
  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.panel, slideStyle]}>
      <Action icon={Pencil} label="Rename" isCompact={isCompact} onPress={onRename} />
      <Action icon={Trash} label="Delete" isCompact={isCompact} isDestructive onPress={onDelete} />
    </Animated.View>
  );
}

interface ActionProps {
  icon: LucideIcon;
  label: string;
  isCompact: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

function Action({ icon, label, isCompact, isDestructive, onPress }: ActionProps): ReactNode {
  const color = isDestructive ? COLORS.onDestructive : undefined;
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, isDestructive && styles.destructive, isCompact && styles.compact]}
    >
      <Icon icon={icon} color={color} />
      {!isCompact && (
        <Text variant="small" weight="semibold" color={color} isCompact>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.sm },
  action: {
    width: ACTION_WIDTH_PT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: COLORS.raised,
  },
  destructive: { backgroundColor: COLORS.destructive },
  compact: { marginVertical: 3 },
});
