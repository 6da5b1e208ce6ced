import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './useTheme';

interface IconProps {
  icon: LucideIcon;
  sizePt?: number;
  /** Defaults to the theme's accent. */
  color?: string;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ icon: Glyph, sizePt = 20, color, isFilled = false }: IconProps): ReactNode {
  const { accent } = useTheme();
  const strokeColor = color ?? accent;
  return (
    <View aria-hidden>
      <Glyph size={sizePt} color={strokeColor} fill={isFilled ? strokeColor : 'none'} />
    </View>
  );
}
