import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NOTE_TYPE_LABELS } from '../../../components/noteTypeLabels';
import { getOffsetColor } from '../../../components/results/getOffsetColor';
import {
  getOffsetBreakdown,
  type OffsetStatistics,
} from '../../../domain/analysis/offsetStatistics';
import { NOTE_TYPES } from '../../../domain/pad/noteStyle';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Card } from '../../../ui/layout/Card';
import { useHasLargeText } from '../../../ui/layout/useHasLargeText';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { useReview } from '../useReview';
import { Histogram } from './Histogram';

export function BreakdownCards(): ReactNode {
  const { offsets } = useReview().filteredAnalysis;
  const { histogram, bySide, byNoteType } = useMemo(() => getOffsetBreakdown(offsets), [offsets]);
  if (offsets.length === 0) return null;

  return (
    <View style={styles.cards}>
      <TitledCard title="Distribution">
        <Histogram bins={histogram} />
      </TitledCard>
      <TitledCard title="By side">
        <MeanOffsetRow label="Left" statistics={bySide.left} />
        <MeanOffsetRow label="Right" statistics={bySide.right} />
      </TitledCard>
      <TitledCard title="By note type">
        {NOTE_TYPES.filter((type) => byNoteType[type] !== null).map((type) => (
          <MeanOffsetRow key={type} label={NOTE_TYPE_LABELS[type]} statistics={byNoteType[type]} />
        ))}
      </TitledCard>
    </View>
  );
}

function TitledCard({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Card style={[styles.card, hasLargeText && styles.fullWidth]}>
      <Text role="heading" variant="label" color={COLORS.textTertiary}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

function MeanOffsetRow({
  label,
  statistics,
}: {
  label: string;
  statistics: OffsetStatistics | null;
}): ReactNode {
  const { formatOffset } = useFormatter();
  const meanMs = statistics?.video.meanMs;
  const valueText = meanMs === undefined ? 'No taps' : formatOffset(meanMs);
  return (
    <View accessible role="group" aria-label={`${label}: ${valueText}`} style={styles.row}>
      <Text>{label}</Text>
      <Text
        weight="semibold"
        color={meanMs === undefined ? COLORS.textTertiary : getOffsetColor(meanMs)}
      >
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexGrow: 1, flexBasis: 160, gap: 6 },
  fullWidth: { flexBasis: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
