import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MAX_ANALYSIS_DURATION_MS } from '../../../domain/limits';
import type { TempoSettings } from '../../../domain/practice/tempoSettings';
import { MS_PER_MINUTE } from '../../../domain/primitives/timeUnits';
import { useLiveRegion } from '../../../ui/accessibility/useLiveRegion';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { COLORS } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import type { GridActivity } from './GridEditor';
import { hasUserFirstBeat } from './gridOwner';

type GridStatus = GridActivity['status'] | 'tapping';

interface GridStatusLineProps {
  tempo: TempoSettings;
  status: GridStatus;
}

const STATUS_MESSAGES: Partial<Record<GridStatus, string>> = {
  tapping: 'Keep tapping on the beat',
  detecting: 'Finding the beat…',
  aligning: 'Lining up with the song…',
  auditioning: 'Trying this BPM',
  noBeat: 'No beat found. Type the BPM or tap the tempo.',
  tooLong: `Detect needs a video of ${MAX_ANALYSIS_DURATION_MS / MS_PER_MINUTE} minutes or less. Type the BPM or tap the tempo.`,
};

function describeTempo(tempo: TempoSettings): string {
  if (tempo.bpm === null) return 'Type the BPM or tap the tempo';
  if (hasUserFirstBeat(tempo)) return 'BPM, from the first beat you set';
  return tempo.isGridAligned ? 'BPM, lined up with the song' : 'BPM, not lined up with the song';
}

export function GridStatusLine({ tempo, status }: GridStatusLineProps): ReactNode {
  const { accent } = useTheme();
  const statusMessage = STATUS_MESSAGES[status];
  const message = statusMessage ?? describeTempo(tempo);
  const liveRegionProps = useLiveRegion(message);
  return (
    <View role="status" {...liveRegionProps} style={styles.line}>
      {(status === 'detecting' || status === 'aligning') && (
        <ActivityIndicator aria-hidden color={accent} style={styles.spinner} />
      )}
      {statusMessage === undefined && tempo.isGridAligned && <Icon icon={Check} sizePt={16} />}
      <Text variant="small" color={COLORS.textSecondary} align="center" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 20,
  },
  spinner: { transform: [{ scale: 0.75 }] },
  text: { flexShrink: 1 },
});
