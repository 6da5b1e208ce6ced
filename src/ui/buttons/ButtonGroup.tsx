import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../tokens';
import { Button, type ButtonProps } from './Button';

interface ButtonGroupProps {
  /** Unless it names a variant, the first action is primary and the others are secondary. */
  actions: readonly ButtonProps[];
  /** A row wraps into a column when the text is too large for it. */
  direction?: 'column' | 'row';
}

const MIN_ROW_BUTTON_WIDTH_PT = 112;

export function ButtonGroup({ actions, direction = 'column' }: ButtonGroupProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isRow = direction === 'row';
  return (
    <View style={[styles.group, isRow && styles.row]}>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          style={isRow && [styles.rowButton, { flexBasis: MIN_ROW_BUTTON_WIDTH_PT * fontScale }]}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignSelf: 'stretch', gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  rowButton: { flexGrow: 1, flexShrink: 1 },
});
