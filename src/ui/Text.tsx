import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { COLORS, FONT_FAMILIES, MAX_COMPACT_FONT_SCALE, TEXT_STYLES } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: string;
  align?: 'center' | 'right';
  /** Keeps the text on one line and limits its scaling, for controls that cannot grow. */
  isCompact?: boolean;
}

const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  weight,
  color = COLORS.textPrimary,
  align,
  isCompact = false,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      numberOfLines={isCompact ? 1 : undefined}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        { color, textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
