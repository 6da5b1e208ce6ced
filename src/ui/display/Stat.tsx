import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { COLORS } from '../tokens';

interface StatProps {
  value: string;
  label: string;
  color?: string;
}

/** A figure above its label. Screen readers read the two as one element. */
export function Stat({ value, label, color }: StatProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="small" color={COLORS.textSecondary}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Lines up the columns of stacked rows, and still fits three in a card on a 320 pt screen.
  stat: { flexGrow: 1, minWidth: 76 },
});
