import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getJudgementTitle,
  getTapCountStat,
  listJudgementStats,
  listOffsetStats,
  PARTLY_JUDGED_MESSAGE,
  UNTIMED_TAPS_MESSAGE,
  type TakeStat,
} from '../../../components/results/takeStats';
import type { PassJudgement } from '../../../domain/analysis/judgePass';
import type { OffsetStatistics } from '../../../domain/analysis/offsetStatistics';
import { NORMAL_SPEED_PCT } from '../../../domain/practice/speed';
import { Stat } from '../../../ui/display/Stat';
import { StatRow } from '../../../ui/display/StatRow';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Card } from '../../../ui/layout/Card';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import { useReview } from '../useReview';
import { PassFilter } from './PassFilter';

/** The figures of the selected passes. `children` follow the first row of figures. */
export function SummaryCard({ children }: PropsWithChildren): ReactNode {
  const {
    tappedPassIndexes,
    filteredAnalysis: { bestJudgement, statistics },
  } = useReview();
  const offsetFigures =
    statistics === null ? <TapCount /> : <OffsetFigures statistics={statistics} />;
  return (
    <Card style={styles.card}>
      {bestJudgement === null ? offsetFigures : <JudgementFigures judgement={bestJudgement} />}
      {children}
      {bestJudgement !== null && offsetFigures}
      {tappedPassIndexes.length > 1 && <PassFilter />}
    </Card>
  );
}

function JudgementFigures({ judgement }: { judgement: PassJudgement }): ReactNode {
  const {
    filteredAnalysis: { basis },
    tappedPassIndexes,
    selectedPassIndex,
  } = useReview();
  const formatter = useFormatter();
  const { accent } = useTheme();
  return (
    <View style={styles.group}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          weight="semibold"
          color={judgement.isFullCombo ? accent : COLORS.textPrimary}
        >
          {getJudgementTitle(judgement, formatter)}
        </Text>
        {selectedPassIndex === null && tappedPassIndexes.length > 1 && (
          <Caption text={`Best: pass ${formatter.formatNumber(judgement.passIndex + 1)}`} />
        )}
      </View>
      <Stats stats={listJudgementStats(judgement, formatter)} />
      {basis.kind === 'reference' && basis.isPartial && <Caption text={PARTLY_JUDGED_MESSAGE} />}
    </View>
  );
}

function OffsetFigures({ statistics }: { statistics: OffsetStatistics }): ReactNode {
  const {
    detail,
    filteredAnalysis: { offsets, bestJudgement },
  } = useReview();
  const formatter = useFormatter();
  const measuredPassIndexes = new Set(offsets.map(({ passIndex }) => passIndex));
  const speedsPct = detail.passes
    .filter(({ passIndex }) => measuredPassIndexes.has(passIndex))
    .map(({ speedPct }) => speedPct);
  const speedBoundsPct = [...new Set([Math.min(...speedsPct), Math.max(...speedsPct)])];
  const speedText = speedBoundsPct.map(formatter.formatPercent).join('–');
  const realMeanText = formatter.formatOffset(statistics.real.meanMs).toLowerCase();
  return (
    <View style={styles.group}>
      {/* The judgement above these figures describes only the best pass. */}
      {bestJudgement !== null && measuredPassIndexes.size > 1 && (
        <Caption text="All passes together" />
      )}
      <Stats stats={listOffsetStats(statistics, formatter)} />
      {speedsPct.some((speedPct) => speedPct !== NORMAL_SPEED_PCT) && (
        <Caption text={`Played at ${speedText}: ${realMeanText} in real time`} />
      )}
    </View>
  );
}

function TapCount(): ReactNode {
  const { detail, selectedPassIndex, filteredAnalysis } = useReview();
  const formatter = useFormatter();
  const tapCount = detail.events.filter(
    ({ passIndex }) => selectedPassIndex === null || passIndex === selectedPassIndex,
  ).length;
  return (
    <View style={styles.group}>
      <Stats stats={[getTapCountStat(tapCount, formatter)]} />
      {filteredAnalysis.basis.kind === 'grid' && tapCount > 0 && (
        <Caption text={UNTIMED_TAPS_MESSAGE} />
      )}
      {filteredAnalysis.basis.kind === 'reference' && tapCount > 0 && (
        <Caption text={`No tap was matched to a reference note. ${UNTIMED_TAPS_MESSAGE}`} />
      )}
    </View>
  );
}

function Stats({ stats }: { stats: readonly TakeStat[] }): ReactNode {
  return (
    <StatRow>
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} />
      ))}
    </StatRow>
  );
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="small" color={COLORS.textTertiary}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  group: { gap: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
