import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { COLORS, RADII, SPACING } from '../tokens';
import { Pressable } from '../touch/Pressable';

interface Segment<Value> {
  value: Value;
  label: string;
  dotColor?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `inset` is darker, for use on a sheet or card. */
  variant?: 'surface' | 'inset';
  optionRole?: 'radio' | 'tab';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'surface',
  optionRole = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  const isTabList = optionRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.control, styles[variant]]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role={optionRole}
            aria-label={option.label}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.dotColor !== undefined && (
                <View style={[styles.dot, { backgroundColor: option.dotColor }]} />
              )}
              <Text
                weight="semibold"
                color={isSelected ? COLORS.textPrimary : COLORS.textSecondary}
                isCompact
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.control,
  },
  surface: { backgroundColor: COLORS.surface },
  inset: { backgroundColor: COLORS.background },
  target: { flexGrow: 1, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - 3,
  },
  selectedSegment: { backgroundColor: COLORS.selected },
  dot: { width: 9, height: 9, borderRadius: RADII.pill },
});
