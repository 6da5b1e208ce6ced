import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getPlotXPt,
  getPlotYPt,
  type PlotScale,
} from '../../../components/results/offsetPlotGeometry';
import { ON_TIME_WINDOW_MS } from '../../../domain/analysis/eventOffset';
import type { TimeRange } from '../../../domain/primitives/timeRange';
import { COLORS } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';

/** Shades the on-time offsets, and tints each of `ranges`. */
export function StripBands({
  scale,
  ranges,
}: {
  scale: PlotScale;
  ranges: readonly TimeRange[];
}): ReactNode {
  const { tint } = useTheme();
  const onTimeInsetPt = getPlotYPt(scale, -ON_TIME_WINDOW_MS);
  return (
    <>
      <View style={[styles.onTime, { top: onTimeInsetPt, bottom: onTimeInsetPt }]} />
      {ranges.map(({ startMs, endMs }) => {
        const left = getPlotXPt(scale, startMs);
        const width = getPlotXPt(scale, endMs) - left;
        return (
          <View key={startMs} style={[styles.range, { left, width, backgroundColor: tint }]} />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  onTime: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: 3,
    backgroundColor: COLORS.raised,
  },
  range: { position: 'absolute', top: 0, bottom: 0, borderRadius: 6 },
});
