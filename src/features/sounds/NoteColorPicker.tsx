import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '../../ui/Pressable';
import { COLORS, RADII, SPACING } from '../../ui/tokens';

const NOTE_COLORS = {
  Cyan: '#5CE1FF',
  Blue: '#4D8DFF',
  Purple: '#B48CFF',
  Pink: '#FF5C93',
  Orange: '#FF8A3D',
  Yellow: '#FFDF66',
  Green: '#5CF2A5',
};

interface NoteColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function NoteColorPicker({ value, onChange }: NoteColorPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Color" style={styles.group}>
      {Object.entries(NOTE_COLORS).map(([name, color]) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.option, color === value && styles.selectedOption]}
        >
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.xs,
    paddingVertical: SPACING.sm,
  },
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
