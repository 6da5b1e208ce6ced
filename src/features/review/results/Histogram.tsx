import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOffsetColor } from '../../../components/results/getOffsetColor';
import { ON_TIME_WINDOW_MS } from '../../../domain/analysis/eventOffset';
import type { HistogramBin } from '../../../domain/analysis/offsetStatistics';
import { AxisLabel } from '../../../ui/display/AxisLabel';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { COLORS } from '../../../ui/tokens';

const HEIGHT_PT = 40;
const MIN_BAR_HEIGHT_PT = 2;

/** At least one of `bins` must be non-empty. */
export function Histogram({ bins }: { bins: readonly HistogramBin[] }): ReactNode {
  const { formatSignedMs } = useFormatter();
  const peakBin = bins.reduce((peak, bin) => (bin.count > peak.count ? bin : peak));
  const centerTexts = bins
    .filter((bin) => bin.count > 0)
    .map((bin) => formatSignedMs(bin.centerVideoMs));
  const summary = `Offsets run from about ${centerTexts[0]} to ${centerTexts[centerTexts.length - 1]} and peak at ${formatSignedMs(peakBin.centerVideoMs)}`;

  return (
    <View accessible role="img" aria-label={summary}>
      <View style={styles.chart}>
        {bins.map(({ centerVideoMs, count }) => {
          const height =
            MIN_BAR_HEIGHT_PT + (count / peakBin.count) * (HEIGHT_PT - MIN_BAR_HEIGHT_PT);
          const backgroundColor =
            count === 0 ? COLORS.track : getOffsetColor(centerVideoMs, ON_TIME_WINDOW_MS);
          return <View key={centerVideoMs} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </View>
      <View style={styles.axis}>
        <AxisLabel text="Early" color={COLORS.early} />
        <AxisLabel text="Late" color={COLORS.late} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT_PT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
  bar: { flex: 1, borderRadius: 2 },
});
