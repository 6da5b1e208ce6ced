import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getOffsetColor } from '../../../components/results/getOffsetColor';
import { ON_TIME_WINDOW_MS } from '../../../domain/analysis/eventOffset';
import { clamp } from '../../../domain/primitives/clamp';
import { getMean } from '../../../domain/primitives/statistics';
import type { LiveOffset } from '../../../playback/feedback/LiveOffsetMeter';
import { AxisLabel } from '../../../ui/display/AxisLabel';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { COLORS, MIN_TOUCH_TARGET_PT, OVER_VIDEO_STYLE, RADII, SPACING } from '../../../ui/tokens';
import { useRecentOffsets, type SubscribeToOffsets } from './useRecentOffsets';

const TICK_COUNT = 12;
/** Larger offsets are drawn at the ends of the track. */
const MAX_OFFSET_REAL_MS = 60;
const TRACK_HEIGHT_PT = 4;

interface OffsetMeterProps {
  initialOffsets: readonly LiveOffset[];
  subscribeToOffsets: SubscribeToOffsets;
  isOverVideo: boolean;
}

/** `age` is the number of taps since this one. */
function getTickStyle(offsetRealMs: number, age: number): ViewStyle {
  return {
    left: `${50 + 50 * clamp(offsetRealMs / MAX_OFFSET_REAL_MS, -1, 1)}%`,
    opacity: 1 - age / TICK_COUNT,
    backgroundColor: getOffsetColor(offsetRealMs, ON_TIME_WINDOW_MS),
    transform: [{ scale: age === 0 ? 1.35 : 1 }],
  };
}

const TrackGradient = memo(function TrackGradient(): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height={TRACK_HEIGHT_PT}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={COLORS.early} stopOpacity={0.4} />
          <Stop offset={0.5} stopColor={COLORS.track} />
          <Stop offset={1} stopColor={COLORS.late} stopOpacity={0.4} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" rx={TRACK_HEIGHT_PT / 2} fill={`url(#${gradientId})`} />
    </Svg>
  );
});

/** Marks the latest taps between Early and Late. Touches pass through to the pad. */
export function OffsetMeter({
  initialOffsets,
  subscribeToOffsets,
  isOverVideo,
}: OffsetMeterProps): ReactNode {
  const { formatOffset } = useFormatter();
  const offsets = useRecentOffsets(subscribeToOffsets, TICK_COUNT, initialOffsets);
  const meanRealMs = getMean(offsets.map(({ offsetRealMs }) => offsetRealMs));

  return (
    <View
      accessible
      role="img"
      aria-label={`Timing meter: ${meanRealMs === null ? 'No taps yet' : formatOffset(meanRealMs)}`}
      style={[styles.meter, isOverVideo && styles.overVideo]}
    >
      <AxisLabel text="Early" color={COLORS.early} />
      <View style={styles.track}>
        <TrackGradient />
        <View style={[styles.tick, styles.centerLine]} />
        {offsets.map(({ slotIndex, offsetRealMs }, index) => (
          <View
            key={slotIndex}
            style={[styles.tick, getTickStyle(offsetRealMs, offsets.length - 1 - index)]}
          />
        ))}
      </View>
      <AxisLabel text="Late" color={COLORS.late} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    flexShrink: 1,
    gap: 10,
    width: 274,
    maxWidth: '100%',
    height: MIN_TOUCH_TARGET_PT,
    pointerEvents: 'none',
  },
  overVideo: {
    ...OVER_VIDEO_STYLE,
    width: 232,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  track: { flex: 1, justifyContent: 'center' },
  tick: { position: 'absolute', width: 2, height: 16, marginLeft: -1, borderRadius: 1 },
  centerLine: { left: '50%', height: 24, backgroundColor: COLORS.textPrimary },
});
