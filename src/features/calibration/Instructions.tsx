import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveRegion } from '../../ui/accessibility/useLiveRegion';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';

export function Instructions({ title, message }: { title: string; message: string }): ReactNode {
  const liveRegionProps = useLiveRegion(title);
  return (
    <View {...liveRegionProps} style={styles.instructions}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color={COLORS.textSecondary}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: SPACING.xs },
});
