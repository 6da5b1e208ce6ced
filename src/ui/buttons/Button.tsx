import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { COLORS, OVER_VIDEO_STYLE, RADII, SPACING } from '../tokens';
import { Pressable, type PressableProps } from '../touch/Pressable';
import { useTheme } from '../useTheme';

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** `plain` is accent text and `quiet` is gray text; neither has a background. */
  variant?: 'primary' | 'secondary' | 'destructive' | 'plain' | 'quiet' | 'overVideo';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { accent } = useTheme();
  const { fill, text, glyph } = {
    primary: { fill: accent, text: COLORS.onAccent, glyph: COLORS.onAccent },
    secondary: { fill: COLORS.raised, text: COLORS.textPrimary, glyph: accent },
    destructive: {
      fill: COLORS.destructive,
      text: COLORS.onDestructive,
      glyph: COLORS.onDestructive,
    },
    plain: { fill: null, text: accent, glyph: accent },
    quiet: { fill: null, text: COLORS.textSecondary, glyph: accent },
    overVideo: { fill: null, text: COLORS.textPrimary, glyph: accent },
  }[variant];
  const isLarge = fill !== null;

  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isLarge && [styles.large, { backgroundColor: fill }],
        variant === 'overVideo' && OVER_VIDEO_STYLE,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={glyph} />}
      {!isBusy && icon && <Icon icon={icon} color={glyph} sizePt={isLarge ? 22 : 18} />}
      <Text
        variant={isLarge ? 'heading' : 'body'}
        weight={variant === 'quiet' ? 'regular' : 'semibold'}
        color={text}
        align="center"
        isCompact={variant === 'overVideo'}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  large: { minHeight: 52 },
  label: { flexShrink: 1 },
});
