import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLayoutWidth } from '../../ui/layout/useLayoutWidth';
import { useTheme } from '../../ui/useTheme';

const END_DOT_RADIUS_PT = 5;

interface TrendChartProps {
  values: readonly number[];
  heightPt: number;
}

/** A line through two or more non-negative values, on an axis that starts at 0. */
export function TrendChart({ values, heightPt }: TrendChartProps): ReactNode {
  const { accent, tint } = useTheme();
  const [widthPt, onLayout] = useLayoutWidth();
  const maxValue = Math.max(...values, 1);
  const points = values.map((value, index) => ({
    xPt: END_DOT_RADIUS_PT + (index / (values.length - 1)) * (widthPt - 2 * END_DOT_RADIUS_PT),
    yPt: END_DOT_RADIUS_PT + (1 - value / maxValue) * (heightPt - 2 * END_DOT_RADIUS_PT),
  }));
  const linePath = `M${points.map(({ xPt, yPt }) => `${xPt} ${yPt}`).join('L')}`;
  const lastPoint = points[points.length - 1];

  return (
    <View onLayout={onLayout} style={{ height: heightPt }}>
      {widthPt > 0 && (
        <Svg width={widthPt} height={heightPt}>
          <Path d={`${linePath}V${heightPt}H${points[0].xPt}z`} fill={tint} />
          <Path
            d={linePath}
            fill="none"
            stroke={accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint.xPt} cy={lastPoint.yPt} r={END_DOT_RADIUS_PT} fill={accent} />
        </Svg>
      )}
    </View>
  );
}
