import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { COLORS, SPACING } from '../tokens';

interface SectionLabelProps {
  children: string;
  /** Aligns the label with the content of a Card below it. */
  isInset?: boolean;
}

/** Includes the margins that separate two sections. */
export function SectionLabel({ children, isInset = false }: SectionLabelProps): ReactNode {
  return (
    <Text
      role="heading"
      variant="label"
      color={COLORS.textTertiary}
      style={[styles.label, isInset && styles.inset]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.md, marginBottom: 6 },
  inset: { marginHorizontal: 14 },
});
