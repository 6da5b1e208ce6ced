import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { clamp } from '../../domain/primitives/clamp';
import { ANIMATION_DURATION_MS, COLORS, RADII } from '../tokens';
import { useTheme } from '../useTheme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** In [0, 1]. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const { accent } = useTheme();
  const progressPct = Math.round(clamp(fraction, 0, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${progressPct}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, backgroundColor: COLORS.track },
  fill: { height: 6, borderRadius: RADII.pill },
});
