import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutWidth } from '../../ui/layout/useLayoutWidth';
import { COLORS, MIN_TOUCH_TARGET_PT, RADII, SPACING } from '../../ui/tokens';
import { Pressable } from '../../ui/touch/Pressable';

const NOTE_COLORS = {
  Cyan: '#5CE1FF',
  Blue: '#4D8DFF',
  Purple: '#B48CFF',
  Pink: '#FF5C93',
  Orange: '#FF8A3D',
  Yellow: '#FFDF66',
  Green: '#5CF2A5',
};
const SINGLE_ROW_WIDTH_PT = Object.keys(NOTE_COLORS).length * MIN_TOUCH_TARGET_PT;

interface NoteColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function NoteColorPicker({ value, onChange }: NoteColorPickerProps): ReactNode {
  const [widthPt, onLayout] = useLayoutWidth();
  const isNarrow = widthPt > 0 && widthPt < SINGLE_ROW_WIDTH_PT;

  return (
    <View role="radiogroup" aria-label="Color" style={styles.group} onLayout={onLayout}>
      {Object.entries(NOTE_COLORS).map(([name, color]) => (
        <View key={name} style={isNarrow && styles.gridCell}>
          <Pressable
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.option, color === value && styles.selectedOption]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  gridCell: { width: '24%', alignItems: 'center' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: COLORS.textPrimary },
  swatch: { width: 32, height: 32, borderRadius: RADII.pill },
});
