import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OffsetStrip } from '../../../components/results/OffsetStrip';
import { Badge } from '../../../ui/display/Badge';
import { Stat } from '../../../ui/display/Stat';
import { StatRow } from '../../../ui/display/StatRow';
import { useIsLandscape } from '../../../ui/layout/useIsLandscape';
import { Text } from '../../../ui/Text';
import { COLORS, MAX_COMPACT_FONT_SCALE, SPACING } from '../../../ui/tokens';
import type { TakeResultDescription } from './describeTakeResult';

const MAX_PORTRAIT_COLUMN_COUNT = 3;

export function TakeResultSummary({
  title,
  stats,
  captions,
  analysis,
  isPersonalBest,
}: TakeResultDescription & { isPersonalBest: boolean }): ReactNode {
  const hasTwoColumns = !useIsLandscape() && stats.length > MAX_PORTRAIT_COLUMN_COUNT;

  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
        {isPersonalBest && <Badge icon={Star} label="Your best" />}
      </View>
      <StatRow>
        {stats.map((stat) => (
          <View key={stat.label} style={[styles.stat, hasTwoColumns && styles.halfWidthStat]}>
            <Stat {...stat} />
          </View>
        ))}
      </StatRow>
      {analysis.offsets.length > 0 && <OffsetStrip analysis={analysis} />}
      {captions.length > 0 && (
        <Text variant="small" color={COLORS.textSecondary}>
          {captions.join(' ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  stat: { flexGrow: 1 },
  halfWidthStat: { minWidth: '45%' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    // Leaves room for the card's close button.
    marginRight: 32,
  },
});
