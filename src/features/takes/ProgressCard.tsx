import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/display/Badge';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Card } from '../../ui/layout/Card';
import { useHasLargeText } from '../../ui/layout/useHasLargeText';
import { useIsLandscape } from '../../ui/layout/useIsLandscape';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';
import { TrendChart } from './TrendChart';

interface ProgressCardProps {
  /** Oldest first. */
  trendRealMs: readonly number[];
  bestFullComboSpeedPct: number | null;
}

const CHART_HEIGHTS_PT = { belowText: 76, besideText: 56 };

export function ProgressCard({ trendRealMs, bestFullComboSpeedPct }: ProgressCardProps): ReactNode {
  const { formatPercent } = useFormatter();
  const hasTrend = trendRealMs.length >= 2;
  if (!hasTrend && bestFullComboSpeedPct === null) return null;
  return (
    <Card style={styles.card}>
      {hasTrend && <Trend valuesMs={trendRealMs} />}
      {bestFullComboSpeedPct !== null && (
        <View style={styles.record}>
          <Badge
            icon={Trophy}
            label={`Best full combo at ${formatPercent(bestFullComboSpeedPct)}`}
          />
        </View>
      )}
    </Card>
  );
}

function Trend({ valuesMs }: { valuesMs: readonly number[] }): ReactNode {
  const { formatCount, formatMs } = useFormatter();
  const hasLargeText = useHasLargeText();
  // Stacked, the card would leave a landscape phone no room for a take.
  const isRow = useIsLandscape() && !hasLargeText;
  const firstMs = Math.round(valuesMs[0]);
  const latestMs = Math.round(valuesMs[valuesMs.length - 1]);
  const direction = latestMs < firstMs ? 'down' : 'up';
  const change = latestMs === firstMs ? 'unchanged' : `${direction} from ${formatMs(firstMs)}`;
  const title = 'Mean absolute offset, real time';
  const caption = `${change} in ${formatCount(valuesMs.length, 'take')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${formatMs(latestMs)}, ${caption}`}
      style={isRow && styles.row}
    >
      <View>
        <Text variant="label" color={COLORS.textTertiary}>
          {title}
        </Text>
        <View style={styles.headline}>
          <Text variant="display">{formatMs(latestMs)}</Text>
          <Text variant="small" color={COLORS.textSecondary}>
            {caption}
          </Text>
        </View>
      </View>
      <View style={isRow && styles.fill}>
        <TrendChart
          values={valuesMs}
          heightPt={CHART_HEIGHTS_PT[isRow ? 'besideText' : 'belowText']}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: 10 },
  record: { alignItems: 'flex-start' },
  row: { flexDirection: 'row', gap: SPACING.lg },
  fill: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
