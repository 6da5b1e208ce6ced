import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '../display/Badge';
import { Pressable, type PressableProps } from '../touch/Pressable';

interface ChipProps extends Omit<BadgeProps, 'size'>, Omit<PressableProps, 'children'> {
  /** When defined, the chip is one option of a group and has the radio role. */
  isSelected?: boolean;
}

/** Its layout box is the 44 pt touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  detail,
  icon,
  variant = 'raised',
  isSelected,
  style,
  ...props
}: ChipProps): ReactNode {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <Badge
        label={label}
        detail={detail}
        icon={icon}
        variant={isSelected ? 'selected' : variant}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 280 },
});
