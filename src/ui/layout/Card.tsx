import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DividedList } from '../lists/DividedList';
import { COLORS, RADII, SPACING } from '../tokens';

interface CardProps extends ViewProps {
  /** Draws a divider between children and drops the vertical padding. */
  isList?: boolean;
}

export function Card({ isList = false, style, children, ...props }: CardProps): ReactNode {
  return (
    <View style={[styles.card, isList && styles.list, style]} {...props}>
      {isList ? <DividedList>{children}</DividedList> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  list: { paddingVertical: 0 },
});
