import { memo, type ReactNode } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import type { TakeAnalysis } from '../../domain/analysis/analyzeTake';
import { COLORS } from '../../ui/tokens';
import { buildDotPaths, buildMissPath, type PlotScale } from './offsetPlotGeometry';

interface OffsetPlotProps {
  analysis: TakeAnalysis;
  scale: PlotScale;
}

/** Draws every offset and miss over time. Memoized, because a take can have 100,000 dots. */
export const OffsetPlot = memo(function OffsetPlot({
  analysis,
  scale,
}: OffsetPlotProps): ReactNode {
  const { widthPt, heightPt } = scale;
  if (widthPt === 0) return null;
  return (
    <Svg width={widthPt} height={heightPt}>
      <Line x1={0} x2={widthPt} y1={heightPt / 2} y2={heightPt / 2} stroke={COLORS.waveform} />
      {[...buildDotPaths(analysis.offsets, scale)].map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
      <Path
        d={buildMissPath(analysis, scale)}
        stroke={COLORS.record}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </Svg>
  );
});
