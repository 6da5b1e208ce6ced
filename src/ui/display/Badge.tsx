import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { COLORS, RADII, SPACING } from '../tokens';
import { useTheme } from '../useTheme';

export interface BadgeProps {
  label: string;
  /** Gray text after the label, such as a count. */
  detail?: string;
  icon?: LucideIcon;
  /** `selected` is tinted and outlined, so that it differs by more than its color. */
  variant?: 'raised' | 'tinted' | 'selected';
  /** 24 or 32 pt high. */
  size?: 'small' | 'medium';
}

/** A static pill. `Chip` is the pressable one. */
export function Badge({
  label,
  detail,
  icon,
  variant = 'tinted',
  size = 'medium',
}: BadgeProps): ReactNode {
  const { accent, tint } = useTheme();
  const isTinted = variant === 'tinted' || variant === 'selected';
  const textVariant = size === 'small' ? 'caption' : 'chip';

  return (
    <View
      style={[
        styles.badge,
        styles[size],
        { backgroundColor: isTinted ? tint : COLORS.raised },
        variant === 'selected' && [styles.outline, { outlineColor: accent }],
      ]}
    >
      {icon && <Icon icon={icon} sizePt={size === 'small' ? 13 : 16} />}
      <Text
        variant={textVariant}
        color={isTinted ? accent : COLORS.textPrimary}
        isCompact
        style={styles.label}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant={textVariant} color={COLORS.textSecondary} isCompact>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.pill,
  },
  small: { minHeight: 24, paddingHorizontal: SPACING.sm, gap: SPACING.xs },
  medium: { minHeight: 32, paddingHorizontal: SPACING.md },
  outline: { outlineStyle: 'solid', outlineWidth: 1.5, outlineOffset: -1.5 },
  label: { flexShrink: 1 },
});
