import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, GUTTER_PT, READABLE_WIDTH_STYLE, SPACING } from '../tokens';
import { useScrollEndStyle } from './useScrollEndStyle';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content, inside the gutters. */
  footer?: ReactNode;
  /** Scrolls the children and adds the gutters. Otherwise they fill the screen edge to edge. */
  isScrollable?: boolean;
  /** Lifts the readable-width limit. */
  isFullWidth?: boolean;
  /** False for content that scrolls under the home indicator, with `useScrollEndStyle`. */
  hasBottomInset?: boolean;
  children?: ReactNode;
}

/** A screen's background and safe area. */
export function Screen({
  header,
  footer,
  isScrollable = false,
  isFullWidth = false,
  hasBottomInset = !isScrollable || Boolean(footer),
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollEndStyle = useScrollEndStyle();
  const widthStyle = isFullWidth ? null : READABLE_WIDTH_STYLE;
  const safeAreaStyle = {
    paddingTop: Math.max(insets.top, SPACING.sm),
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      <View style={widthStyle}>{header}</View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={[styles.scrollContent, widthStyle, scrollEndStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, widthStyle]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            widthStyle,
            { paddingBottom: Math.max(GUTTER_PT - insets.bottom, 0) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: GUTTER_PT },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER_PT, paddingTop: SPACING.sm },
});
