import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TakeAnalysis } from '../../domain/analysis/analyzeTake';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { describeOffsets } from './describeOffsets';
import { OffsetPlot } from './OffsetPlot';
import { usePlotScale } from './usePlotScale';

interface OffsetStripProps {
  analysis: TakeAnalysis;
  heightPt?: number;
}

/** A dot for each scored event, early above the line and late below, and a cross for each miss. */
export function OffsetStrip({ analysis, heightPt = 56 }: OffsetStripProps): ReactNode {
  const formatter = useFormatter();
  const [scale, onLayout] = usePlotScale(analysis, heightPt);
  return (
    <View
      accessible
      role="img"
      aria-label={describeOffsets(analysis, formatter)}
      onLayout={onLayout}
      style={{ height: heightPt }}
    >
      <OffsetPlot analysis={analysis} scale={scale} />
    </View>
  );
}
