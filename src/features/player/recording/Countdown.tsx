import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useLiveRegion } from '../../../ui/accessibility/useLiveRegion';
import { formatDuration } from '../../../ui/formatting/formatTime';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Text } from '../../../ui/Text';
import { ANIMATION_DURATION_MS, COLORS, SPACING } from '../../../ui/tokens';
import { overlayStyles } from '../overlay/overlayStyles';
import { usePractice, useRecordingState } from '../usePlayer';

export function Countdown({ isLarge }: { isLarge: boolean }): ReactNode {
  const { formatPercent } = useFormatter();
  const state = useRecordingState();
  const speedPct = usePractice(({ video }) => video.speedPct);
  const liveRegionProps = useLiveRegion(
    state.status === 'countdown' ? String(state.remainingCount) : null,
  );
  if (state.status !== 'countdown') return null;

  return (
    <View {...liveRegionProps} style={styles.backdrop}>
      <Animated.View key={state.remainingCount} entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
        <Text variant="hero" allowFontScaling={false} style={isLarge && styles.largeCount}>
          {state.remainingCount}
        </Text>
      </Animated.View>
      <View style={[overlayStyles.pill, styles.caption]}>
        <Text weight="semibold" isCompact>
          {`Recording from ${formatDuration(state.startMs)} at ${formatPercent(speedPct)}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.backdrop,
  },
  largeCount: { fontSize: 112, lineHeight: 120 },
  caption: { paddingHorizontal: SPACING.lg },
});
