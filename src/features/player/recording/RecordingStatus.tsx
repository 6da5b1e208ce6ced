import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Text } from '../../../ui/Text';
import { COLORS, RADII, SPACING } from '../../../ui/tokens';
import { usePlayer, usePractice } from '../usePlayer';

/** Re-renders on every recorded touch, so it has no children that cost anything. */
export function RecordingStatus(): ReactNode {
  const { formatCount, formatPercent } = useFormatter();
  const { passNumber, eventCount } = useStore(usePlayer().session.recording.progressStore);
  const speedPct = usePractice(({ video }) => video.speedPct);

  return (
    <View accessible style={styles.status}>
      <View style={styles.dot} />
      <Text weight="semibold" isCompact>
        {`Pass ${passNumber}`}
      </Text>
      <Text
        variant="small"
        weight="medium"
        color={COLORS.textSecondary}
        isCompact
        style={styles.detail}
      >
        {`${formatPercent(speedPct)} · ${formatCount(eventCount, 'tap')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 9, height: 9, borderRadius: RADII.pill, backgroundColor: COLORS.record },
  detail: { flexShrink: 1 },
});
