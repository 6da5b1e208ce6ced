import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getActiveLoopRange } from '../../../domain/practice/loop';
import { clamp } from '../../../domain/primitives/clamp';
import { useTheme } from '../../../ui/useTheme';
import { usePlayer, usePractice } from '../usePlayer';

/** Progress through the loop, or through the video while the loop is off. */
export function ProgressLine(): ReactNode {
  const { accent } = useTheme();
  const { playheadMs } = usePlayer();
  const video = usePractice((data) => data.video);
  const { startMs, endMs } = getActiveLoopRange(video) ?? { startMs: 0, endMs: video.durationMs };
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: clamp((playheadMs.get() - startMs) / (endMs - startMs), 0, 1) }],
  }));

  return <Animated.View style={[styles.line, { backgroundColor: accent }, progressStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 3,
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
});
