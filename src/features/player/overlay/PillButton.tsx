import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { COLORS } from '../../../ui/tokens';
import { Pressable, type PressableProps } from '../../../ui/touch/Pressable';
import { useTheme } from '../../../ui/useTheme';
import { overlayStyles } from './overlayStyles';

interface PillButtonProps extends Pick<PressableProps, 'onPress' | 'style'> {
  icon: LucideIcon;
  label: string;
  /** Gray text after the label. */
  detail?: string;
  /** When defined, the button is a switch. */
  isOn?: boolean;
  /** Leaves the label and the detail to screen readers. */
  isIconOnly?: boolean;
}

export function PillButton({
  icon,
  label,
  detail,
  isOn,
  isIconOnly = false,
  onPress,
  style,
}: PillButtonProps): ReactNode {
  const { accent } = useTheme();
  const { pill, pillButton, iconOnlyPill } = overlayStyles;

  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      aria-checked={isOn}
      onPress={onPress}
      style={[
        pill,
        isIconOnly ? iconOnlyPill : pillButton,
        style,
        isOn && { backgroundColor: accent },
      ]}
    >
      <Icon icon={icon} color={isOn ? COLORS.onAccent : accent} />
      {!isIconOnly && (
        <Text weight="semibold" color={isOn ? COLORS.onAccent : COLORS.textPrimary} isCompact>
          {label}
        </Text>
      )}
      {!isIconOnly && detail !== undefined && (
        <Text color={COLORS.textSecondary} isCompact>
          {detail}
        </Text>
      )}
    </Pressable>
  );
}
