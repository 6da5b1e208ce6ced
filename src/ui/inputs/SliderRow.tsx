import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasLargeText } from '../layout/useHasLargeText';
import { Text } from '../Text';
import { COLORS, SPACING } from '../tokens';
import { Slider, type SliderProps } from './Slider';

const LABEL_WIDTH_PT = 88;
const VALUE_WIDTH_PT = 58;

/** A Slider between its label and its value; below them when the text is large. */
export function SliderRow(props: SliderProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const label = (
    <Text aria-hidden variant="row">
      {props.label}
    </Text>
  );
  const value = (
    <Text aria-hidden color={COLORS.textSecondary} align="right">
      {props.valueText ?? props.value}
    </Text>
  );

  if (hasLargeText) {
    return (
      <View>
        <View style={styles.stackedHeader}>
          {label}
          {value}
        </View>
        <Slider {...props} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={{ minWidth: LABEL_WIDTH_PT * fontScale }}>{label}</View>
      <View style={styles.slider}>
        <Slider {...props} />
      </View>
      <View style={{ minWidth: VALUE_WIDTH_PT * fontScale }}>{value}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 50 },
  slider: { flex: 1 },
  stackedHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
  },
});
