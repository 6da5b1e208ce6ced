import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getShapeStyle } from '../../components/pad/noteShapeStyles';
import { NOTE_SHAPES, type NoteShape } from '../../domain/pad/noteStyle';
import { useHasLargeText } from '../../ui/layout/useHasLargeText';
import { Text } from '../../ui/Text';
import { COLORS, RADII, SPACING } from '../../ui/tokens';
import { Pressable } from '../../ui/touch/Pressable';
import { useTheme } from '../../ui/useTheme';

const SHAPE_LABELS: Record<NoteShape, string> = {
  circle: 'Circle',
  square: 'Square',
  diamond: 'Diamond',
  ring: 'Ring',
};
const ICON_SIZE_PT = 21;

interface NoteShapePickerProps {
  value: NoteShape;
  onChange: (shape: NoteShape) => void;
}

export function NoteShapePicker({ value, onChange }: NoteShapePickerProps): ReactNode {
  const { accent, tint } = useTheme();
  const flexBasis = useHasLargeText() ? '40%' : 0;

  return (
    <View role="radiogroup" aria-label="Shape" style={styles.group}>
      {NOTE_SHAPES.map((shape) => {
        const isSelected = shape === value;
        const color = isSelected ? accent : COLORS.textSecondary;
        return (
          <Pressable
            key={shape}
            role="radio"
            aria-label={SHAPE_LABELS[shape]}
            aria-checked={isSelected}
            onPress={() => onChange(shape)}
            style={[
              styles.option,
              { flexBasis, backgroundColor: isSelected ? tint : COLORS.raised },
            ]}
          >
            <View style={styles.icon}>
              <View style={getShapeStyle(shape, ICON_SIZE_PT, color)} />
            </View>
            <Text variant="caption" color={color} isCompact>
              {SHAPE_LABELS[shape]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: 10 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 11,
    borderRadius: RADII.control,
  },
  icon: { height: ICON_SIZE_PT, justifyContent: 'center' },
});
