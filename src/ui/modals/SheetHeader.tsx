import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Text } from '../Text';
import { COLORS, MIN_TOUCH_TARGET_PT, RADII, SPACING } from '../tokens';
import { Pressable } from '../touch/Pressable';

interface SheetHeaderProps {
  title?: string;
  accessory?: ReactNode;
  isSideSheet: boolean;
  onClose?: () => void;
}

export function SheetHeader({
  title,
  accessory,
  isSideSheet,
  onClose,
}: SheetHeaderProps): ReactNode {
  const hasCloseButton = isSideSheet && onClose !== undefined;
  return (
    <View style={isSideSheet ? styles.sideHeader : styles.bottomHeader}>
      {(title !== undefined || hasCloseButton) && (
        <View style={styles.row}>
          <View style={styles.title}>
            {title !== undefined && (
              <Text role="heading" variant="title" isCompact>
                {title}
              </Text>
            )}
          </View>
          {accessory}
          {hasCloseButton && (
            <IconButton
              icon={X}
              label="Close sheet"
              variant="plain"
              onPress={onClose}
              style={styles.closeButton}
            />
          )}
        </View>
      )}
      {!isSideSheet && onClose && (
        <Pressable aria-label="Close sheet" onPress={onClose} style={styles.handleTarget}>
          <View style={styles.handle} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bottomHeader: { paddingTop: SPACING.xl },
  sideHeader: { paddingTop: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET_PT,
    paddingHorizontal: SPACING.xl,
  },
  title: { flex: 1 },
  closeButton: { marginRight: -SPACING.md },
  handleTarget: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    paddingTop: SPACING.sm,
  },
  handle: { width: 38, height: 5, borderRadius: RADII.pill, backgroundColor: COLORS.track },
});
