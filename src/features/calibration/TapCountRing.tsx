import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CALIBRATION_TAP_COUNT } from '../../domain/latency/calibration';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Text } from '../../ui/Text';
import { COLORS } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

const STROKE_WIDTH_PT = 10;
const MIN_HERO_TEXT_SIZE_PT = 160;

export function TapCountRing({
  tapCount,
  sizePt,
}: {
  tapCount: number;
  sizePt: number;
}): ReactNode {
  const { accent } = useTheme();
  const { formatNumber, formatCount } = useFormatter();
  const isSmall = sizePt < MIN_HERO_TEXT_SIZE_PT;
  const centerPt = sizePt / 2;
  const radiusPt = Math.max(0, centerPt - STROKE_WIDTH_PT / 2);
  const circumferencePt = 2 * Math.PI * radiusPt;
  const circleProps = {
    cx: centerPt,
    cy: centerPt,
    r: radiusPt,
    strokeWidth: STROKE_WIDTH_PT,
    fill: 'none',
  };

  return (
    <View style={[styles.ring, { width: sizePt, height: sizePt }]}>
      <View style={styles.arcs}>
        <Svg width={sizePt} height={sizePt}>
          <Circle {...circleProps} stroke={COLORS.border} />
          {tapCount > 0 && (
            <Circle
              {...circleProps}
              stroke={accent}
              strokeLinecap="round"
              strokeDasharray={[
                (circumferencePt * tapCount) / CALIBRATION_TAP_COUNT,
                circumferencePt,
              ]}
            />
          )}
        </Svg>
      </View>
      <Text variant={isSmall ? 'display' : 'hero'} isCompact>
        {formatNumber(tapCount)}
      </Text>
      <Text variant={isSmall ? 'caption' : 'body'} color={COLORS.textSecondary} isCompact>
        {`of ${formatCount(CALIBRATION_TAP_COUNT, 'tap')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its right edge.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
