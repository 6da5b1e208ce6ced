import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFindingLoop, type Finding } from '../../../domain/analysis/findings';
import { Chip } from '../../../ui/buttons/Chip';
import { formatTimeRange } from '../../../ui/formatting/formatTime';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Card } from '../../../ui/layout/Card';
import { useHasLargeText } from '../../../ui/layout/useHasLargeText';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { useReview } from '../useReview';
import { describeFinding } from './describeFinding';

export function FindingCard({ finding }: { finding: Finding }): ReactNode {
  const { practice, takeAnalysis, isMirrored, openPlayer } = useReview();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const loop = getFindingLoop(finding, takeAnalysis.range, practice.video.durationMs);
  const loopRange = { startMs: loop.loopStartS * 1000, endMs: loop.loopEndS * 1000 };
  const { title, detail } = describeFinding(finding, loopRange, isMirrored, formatter);

  function loopFinding(): void {
    practice.actions.updateVideo({ ...loop, loopEnabled: true });
    openPlayer();
  }

  return (
    <Card style={styles.card}>
      <View accessible style={[styles.texts, hasLargeText && styles.fullWidth]}>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color={COLORS.textSecondary}>
          {detail}
        </Text>
      </View>
      <Chip
        icon={Repeat}
        label="Loop it"
        aria-label={`Loop it, ${formatTimeRange(loopRange)}`}
        variant="tinted"
        onPress={loopFinding}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 10,
  },
  texts: { flexGrow: 1, flexBasis: 150 },
  fullWidth: { flexBasis: '100%' },
});
