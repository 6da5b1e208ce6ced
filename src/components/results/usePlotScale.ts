import { useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { TakeAnalysis } from '../../domain/analysis/analyzeTake';
import { getOffsetAxisLimitMs } from '../../domain/analysis/offsetStatistics';
import { useLayoutWidth } from '../../ui/layout/useLayoutWidth';
import type { PlotScale } from './offsetPlotGeometry';

/** Returns the scale of an OffsetPlot and the `onLayout` handler that measures its width. */
export function usePlotScale(
  { range, offsets }: TakeAnalysis,
  heightPt: number,
): [PlotScale, (event: LayoutChangeEvent) => void] {
  const [widthPt, onLayout] = useLayoutWidth();
  const scale = useMemo(
    () => ({ widthPt, heightPt, range, limitMs: getOffsetAxisLimitMs(offsets) }),
    [widthPt, heightPt, range, offsets],
  );
  return [scale, onLayout];
}
