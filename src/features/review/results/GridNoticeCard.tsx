import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { findGridSection } from '../../../domain/loopSection';
import { getBeatGrid } from '../../../domain/tempoSettings';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { useFormatter } from '../../../ui/useFormatter';
import { useReview } from '../useReview';
import { useTakeGridMutation } from '../useTakeGridMutation';

/** Explains a missing or mismatched BPM, and offers the video's current grid when it differs. */
export function GridNoticeCard(): ReactNode {
  const {
    detail: { take },
    practice,
    takeAnalysis: { basis },
    openPlayer,
  } = useReview();
  const { formatBpm } = useFormatter();
  const gridMutation = useTakeGridMutation();
  const isBpmMismatch = basis.kind === 'grid' && basis.isBpmMismatch;
  if (basis.kind !== 'none' && !isBpmMismatch) return null;

  const currentGrid = getBeatGrid(
    findGridSection(practice.sections, { ...take, loopEnabled: true }) ?? practice.video,
  );
  const hasOtherGrid =
    currentGrid !== null &&
    (currentGrid.bpm !== take.bpm || currentGrid.firstBeatMs !== take.firstBeatMs);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {take.bpm === null
          ? 'This take has no BPM'
          : `Your taps don’t follow ${formatBpm(take.bpm)}`}
      </Text>
      <Text variant="small" color={COLORS.textSecondary}>
        {take.bpm === null
          ? 'Set the song’s BPM in the Player’s metronome to see how early or late each tap was.'
          : 'These figures mean little until they do. Check the BPM in the Player’s metronome, or try a slower speed.'}
      </Text>
      {hasOtherGrid ? (
        <Chip
          label={`Use the video’s ${formatBpm(currentGrid.bpm)}`}
          variant="tinted"
          onPress={() => gridMutation.mutate(currentGrid)}
        />
      ) : (
        <Chip label="Open the Player" variant="tinted" onPress={openPlayer} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
