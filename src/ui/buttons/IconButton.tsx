import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { COLORS, MIN_TOUCH_TARGET_PT, OVER_VIDEO_STYLE, RADII } from '../tokens';
import { Pressable, type PressableProps } from '../touch/Pressable';
import { useTheme } from '../useTheme';

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: 'raised' | 'plain' | 'accent' | 'overVideo';
  sizePt?: number;
  iconSizePt?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'raised',
  sizePt = MIN_TOUCH_TARGET_PT,
  iconSizePt = 22,
  isFilled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { accent } = useTheme();
  const surfaceStyle = {
    raised: { backgroundColor: COLORS.raised },
    plain: null,
    accent: { backgroundColor: accent },
    overVideo: OVER_VIDEO_STYLE,
  }[variant];

  return (
    <Pressable
      aria-label={label}
      style={[styles.button, { width: sizePt, height: sizePt }, surfaceStyle, style]}
      {...props}
    >
      <Icon
        icon={icon}
        sizePt={iconSizePt}
        color={variant === 'accent' ? COLORS.onAccent : accent}
        isFilled={isFilled}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
