import { useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemAction } from '../../components/dialogs/ItemDialogs';
import { getLoopRange } from '../../domain/practice/loop';
import { listSourcePassIndexes } from '../../domain/reference/chartLookups';
import type { ReferenceChart } from '../../domain/reference/referenceChart';
import type { Take } from '../../domain/take';
import { useServices } from '../../state/useServices';
import { Badge, type BadgeProps } from '../../ui/display/Badge';
import type { Formatter } from '../../ui/formatting/createFormatter';
import { formatTimeRange } from '../../ui/formatting/formatTime';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Card } from '../../ui/layout/Card';
import { SwipeableRow } from '../../ui/lists/SwipeableRow';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';
import { Pressable } from '../../ui/touch/Pressable';
import { describeMeanOffset } from './describeMeanOffset';
import { TakeRowStrip } from './TakeRowStrip';

interface TakeRowProps {
  take: Take;
  chart: ReferenceChart;
  onAction: (action: ItemAction<Take>) => void;
}

function getTakeBadge(take: Take, chart: ReferenceChart, formatter: Formatter): BadgeProps | null {
  if (listSourcePassIndexes(chart, take.id).length > 0) return { icon: Star, label: 'Reference' };
  const speedPct = take.summary.bestFullComboSpeedPct;
  if (speedPct === null) return null;
  // The row shows only the speed of the first pass.
  const speedText = speedPct === take.speedPct ? '' : ` at ${formatter.formatPercent(speedPct)}`;
  return { icon: Trophy, label: `Full combo${speedText}` };
}

export function TakeRow({ take, chart, onAction }: TakeRowProps): ReactNode {
  const router = useRouter();
  const { hostClock } = useServices();
  const formatter = useFormatter();
  const { formatCount, formatPercent, formatRelativeDateTime } = formatter;
  const { meanOffsetVideoMs } = take.summary;

  const badge = getTakeBadge(take, chart, formatter);
  const mean = describeMeanOffset(take, formatter);
  const dateText = formatRelativeDateTime(take.createdAt, hostClock.getUnixTimeMs());
  const details = [
    formatCount(take.eventCount, 'tap'),
    formatTimeRange(getLoopRange(take) ?? take),
    formatPercent(take.speedPct),
  ];
  const labelParts = [take.name, badge?.label, mean.text, mean.caption, ...details, dateText];

  return (
    <View style={styles.row}>
      <SwipeableRow
        itemId={take.id}
        onRename={() => onAction({ type: 'rename', item: take })}
        onDelete={() => onAction({ type: 'delete', item: take })}
      >
        {(rowActionProps) => (
          <Pressable
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => router.navigate(`/takes/${take.id}?autoplay=true`)}
            {...rowActionProps}
          >
            <Card style={styles.card}>
              <View style={styles.line}>
                <View style={styles.title}>
                  <Text variant="heading" numberOfLines={2}>
                    {take.name}
                  </Text>
                  {badge && <Badge {...badge} size="small" />}
                </View>
                <Text variant="heading" color={mean.color}>
                  {mean.text}
                </Text>
              </View>
              <View style={styles.line}>
                <Text variant="small" color={COLORS.textSecondary}>
                  {details.join(' · ')}
                </Text>
                <Text variant="small" color={COLORS.textSecondary}>
                  {dateText}
                </Text>
              </View>
              {meanOffsetVideoMs !== null && <TakeRowStrip takeId={take.id} chart={chart} />}
              {mean.caption !== null && (
                <Text variant="small" color={COLORS.textTertiary} align="right">
                  {mean.caption}
                </Text>
              )}
            </Card>
          </Pressable>
        )}
      </SwipeableRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 10 },
  card: { gap: 3 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
