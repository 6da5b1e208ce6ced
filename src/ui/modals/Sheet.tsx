import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../layout/useIsLandscape';
import { ANIMATION_DURATION_MS, COLORS, RADII, READABLE_WIDTH_STYLE, SPACING } from '../tokens';
import { ModalLayer, type ModalProps } from './ModalLayer';
import { SheetHeader } from './SheetHeader';

interface SheetProps extends ModalProps {
  title?: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False for children that scroll themselves, such as a FlashList. They get no side padding. */
  isScrollable?: boolean;
  children?: ReactNode;
}

const SIDE_SHEET_WIDTH_PT = 390;
const CLOSE_DISTANCE_PT = 80;
const CLOSE_VELOCITY_PT_PER_S = 800;

/** Rises from the bottom in portrait and enters from the side in landscape. */
export function Sheet(props: SheetProps): ReactNode {
  const progress = useSharedValue(0);
  return (
    <ModalLayer {...props} progress={progress}>
      <SheetPanel {...props} progress={progress} />
    </ModalLayer>
  );
}

function SheetPanel({
  title,
  accessory,
  footer,
  isScrollable = true,
  onClose,
  progress,
  children,
}: SheetProps & { progress: SharedValue<number> }): ReactNode {
  const isSideSheet = useIsLandscape();
  const insets = useSafeAreaInsets();
  const dragPt = useSharedValue(0);

  const dragGesture = usePanGesture({
    disableReanimated: true,
    enabled: onClose !== undefined,
    onUpdate: (event) => {
      dragPt.set(Math.max(isSideSheet ? event.translationX : event.translationY, 0));
    },
    onDeactivate: (event) => {
      const velocityPtPerS = isSideSheet ? event.velocityX : event.velocityY;
      if (dragPt.get() > CLOSE_DISTANCE_PT || velocityPtPerS > CLOSE_VELOCITY_PT_PER_S) {
        onClose?.();
      }
      dragPt.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    },
  });

  const slideStyle = useAnimatedStyle(() => {
    const hiddenPct = `${Math.round((1 - progress.get()) * 1000) / 10}%` as const;
    return {
      transform: isSideSheet
        ? [{ translateX: hiddenPct }, { translateX: dragPt.get() }]
        : [{ translateY: hiddenPct }, { translateY: dragPt.get() }],
    };
  });
  const panelStyle = isSideSheet
    ? [
        styles.sidePanel,
        {
          width: SIDE_SHEET_WIDTH_PT + insets.right,
          paddingTop: insets.top,
          paddingRight: insets.right,
        },
      ]
    : [styles.bottomPanel, { marginTop: insets.top + SPACING.xxl }];

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[panelStyle, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <SheetHeader
            title={title}
            accessory={accessory}
            isSideSheet={isSideSheet}
            onClose={onClose}
          />
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bottomPanel: {
    ...READABLE_WIDTH_STYLE,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  sidePanel: {
    flex: 1,
    alignSelf: 'flex-end',
    borderTopLeftRadius: RADII.sheet,
    borderBottomLeftRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  content: { paddingHorizontal: SPACING.xl },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
