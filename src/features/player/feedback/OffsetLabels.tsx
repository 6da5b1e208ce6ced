import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getOffsetColor } from '../../../components/results/getOffsetColor';
import { ON_TIME_WINDOW_MS } from '../../../domain/analysis/eventOffset';
import { clamp } from '../../../domain/primitives/clamp';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Text } from '../../../ui/Text';
import { COLORS, RADII, SPACING } from '../../../ui/tokens';
import { useRecentOffsets, type RecentOffset, type SubscribeToOffsets } from './useRecentOffsets';

/** One for each thumb. More would be unreadable in a stream. */
const LABEL_COUNT = 2;
const LABEL_WIDTH_PT = 120;
/** Puts the label clear of the fingertip. */
const LABEL_RISE_PT = 80;
/** These two are fractions of the pad's width. */
const MIN_LABEL_SPACING = 0.15;
const EDGE_MARGIN = 0.08;
const FADE_TIMING = { duration: 600, easing: Easing.cubic, reduceMotion: ReduceMotion.Never };

const OffsetLabel = memo(function OffsetLabel({
  offset,
  isCovered,
}: {
  offset: RecentOffset;
  isCovered: boolean;
}): ReactNode {
  const { formatSignedMs } = useFormatter();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(1);
    opacity.set(withTiming(0, FADE_TIMING));
  }, [offset, opacity]);

  const left = `${100 * clamp(offset.x, EDGE_MARGIN, 1 - EDGE_MARGIN)}%` as const;
  const top = `${100 * offset.y}%` as const;
  return (
    <Animated.View style={[styles.label, { left, top }, isCovered && styles.covered, fadeStyle]}>
      <Text
        weight="semibold"
        color={getOffsetColor(offset.offsetRealMs, ON_TIME_WINDOW_MS)}
        isCompact
        style={styles.text}
      >
        {formatSignedMs(offset.offsetRealMs)}
      </Text>
    </Animated.View>
  );
});

/** Covers the pad and briefly shows each tap's offset above its position. */
export function OffsetLabels({
  subscribeToOffsets,
}: {
  subscribeToOffsets: SubscribeToOffsets;
}): ReactNode {
  const offsets = useRecentOffsets(subscribeToOffsets, LABEL_COUNT);

  return (
    <View aria-hidden style={styles.layer}>
      {offsets.map((offset, index) => (
        <OffsetLabel
          key={offset.slotIndex}
          offset={offset}
          isCovered={offsets
            .slice(index + 1)
            .some(({ x }) => Math.abs(x - offset.x) < MIN_LABEL_SPACING)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    alignItems: 'center',
    width: LABEL_WIDTH_PT,
    marginLeft: -LABEL_WIDTH_PT / 2,
    marginTop: -LABEL_RISE_PT,
  },
  covered: { display: 'none' },
  // The backing keeps the text readable over bright footage.
  text: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.backdrop,
  },
});
