import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ButtonProps } from '../buttons/Button';
import { ButtonGroup } from '../buttons/ButtonGroup';
import { Text } from '../Text';
import { COLORS, GUTTER_PT, RADII, SPACING } from '../tokens';
import { ModalLayer, type ModalProps } from './ModalLayer';

interface DialogProps extends ModalProps {
  title?: string;
  message?: string;
  /** Buttons in a row below the content. */
  actions?: readonly ButtonProps[];
  /** At the default text size. It scales with the text. */
  maxWidthPt?: number;
  children?: ReactNode;
}

const CLOSED_SCALE = 0.94;

export function Dialog({
  title,
  message,
  actions,
  maxWidthPt = 400,
  children,
  ...modalProps
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const progress = useSharedValue(0);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: CLOSED_SCALE + (1 - CLOSED_SCALE) * progress.get() }],
  }));
  const insetStyle = {
    marginTop: insets.top,
    marginRight: insets.right,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
  };

  return (
    <ModalLayer {...modalProps} progress={progress}>
      <View style={[styles.frame, insetStyle]}>
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.panel, { maxWidth: maxWidthPt * fontScale }, enterStyle]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {title !== undefined && (
              <View style={styles.texts}>
                <Text role="heading" variant="title" numberOfLines={4}>
                  {title}
                </Text>
                {message !== undefined && <Text color={COLORS.textSecondary}>{message}</Text>}
              </View>
            )}
            {children}
            {actions && <ButtonGroup actions={actions} direction="row" />}
          </ScrollView>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER_PT,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
  texts: { gap: SPACING.sm },
});
