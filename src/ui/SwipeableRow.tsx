import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { COLORS, RADII, SPACING } from './tokens';

/** Spread onto the row's pressable: they offer the actions without the swipe. */
type RowActionProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  onLongPress: () => void;
};

interface SwipeableRowProps {
  /** The row closes when a list recycles it for another item. */
  itemId: string;
  onRename: () => void;
  onDelete: () => void;
  /** Draws the actions as icons only, for rows lower than 60 pt. */
  isCompact?: boolean;
  children: (rowActionProps: RowActionProps) => ReactNode;
}

const ACTION_WIDTH_PT = 72;
const ACTIONS_WIDTH_PT = 2 * (ACTION_WIDTH_PT + SPACING.sm);
const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

/** Reveals Rename and Delete on a left swipe or a long press. */
export function SwipeableRow({
  itemId,
  onRename,
  onDelete,
  isCompact = false,
  children,
}: SwipeableRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpenForOtherItem = openItemId !== null && openItemId !== itemId;

  useLayoutEffect(() => {
    if (!isOpenForOtherItem) return;
    // `reset` skips the animation, but only `close` stops the row from intercepting the next tap.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [isOpenForOtherItem]);

  // Swipeable rebuilds its gestures whenever these change.
  const markOpen = useCallback(() => setOpenItemId(itemId), [itemId]);
  const markClosed = useCallback(() => setOpenItemId(null), []);

  function runAction(action: () => void): void {
    swipeableRef.current?.close();
    action();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={markOpen}
      onSwipeableWillClose={markClosed}
      renderRightActions={(_progress, translationPt) => (
        <ActionPanel translationPt={translationPt} isOpen={openItemId === itemId}>
          <Action
            icon={Pencil}
            label="Rename"
            isCompact={isCompact}
            onPress={() => runAction(onRename)}
          />
          <Action
            icon={Trash}
            label="Delete"
            isCompact={isCompact}
            isDestructive
            onPress={() => runAction(onDelete)}
          />
        </ActionPanel>
      )}
    >
      <RowContent
        renderRow={children}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'rename') onRename();
          if (actionName === 'delete') onDelete();
        }}
        onLongPress={() => swipeableRef.current?.openRight()}
      />
    </Swipeable>
  );
}

function RowContent({
  renderRow,
  ...rowActionProps
}: RowActionProps & { renderRow: SwipeableRowProps['children'] }): ReactNode {
  return renderRow(rowActionProps);
}

interface ActionPanelProps {
  translationPt: SharedValue<number>;
  isOpen: boolean;
  children: ReactNode;
}

/** Moves with the row, so the row needs no opaque background to hide it. */
function ActionPanel({ translationPt, isOpen, children }: ActionPanelProps): ReactNode {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translationPt.get() + ACTIONS_WIDTH_PT }],
  }));
  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.panel, slideStyle]}>
      {children}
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
