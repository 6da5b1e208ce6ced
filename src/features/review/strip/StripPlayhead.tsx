import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getPlotXPt, type PlotScale } from '../../../components/results/offsetPlotGeometry';
import { usePlayhead } from '../../../components/video/usePlayhead';
import type { PlaybackController } from '../../../playback/PlaybackController';
import { COLORS } from '../../../ui/tokens';

export function StripPlayhead({
  controller,
  scale,
}: {
  controller: PlaybackController;
  scale: PlotScale;
}): ReactNode {
  const playheadMs = usePlayhead(controller);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getPlotXPt(scale, playheadMs.get()) }],
  }));
  return <Animated.View style={[styles.playhead, positionStyle]} />;
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: COLORS.thumb,
  },
});
