import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrainerResult } from '../../../playback/SpeedTrainer';
import { useServices } from '../../../state/useServices';
import { useLiveRegion } from '../../../ui/accessibility/useLiveRegion';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import { overlayStyles } from '../overlay/overlayStyles';
import { usePlayer, usePractice } from '../usePlayer';
import { describeTrainerResult } from './describeTrainerResult';

/** The shortest pre-roll at 100%, so that the label is gone by A. */
const DISPLAY_DURATION_MS = 1000;

/** Shows over the video how the speed trainer counted the pass that has just ended. */
export function TrainerResultLabel(): ReactNode {
  const { session } = usePlayer();
  const { hostClock } = useServices();
  const { accent } = useTheme();
  const formatter = useFormatter();
  const settings = usePractice(({ video }) => video.speedTrainer);
  const [result, setResult] = useState<TrainerResult | null>(null);
  const text = result && describeTrainerResult(result, settings, formatter);
  const liveRegionProps = useLiveRegion(text);

  useEffect(() => session.subscribeToTrainerResults(setResult), [session]);
  useEffect(() => {
    if (result === null) return undefined;
    return hostClock.startTimer(DISPLAY_DURATION_MS, () => setResult(null));
  }, [hostClock, result]);

  return (
    <View {...liveRegionProps} style={styles.container}>
      {text !== null && (
        <View style={[overlayStyles.pill, styles.pill]}>
          <Text
            variant="heading"
            color={result?.judgement?.isFullCombo ? accent : COLORS.textPrimary}
            isCompact
            adjustsFontSizeToFit
            style={overlayStyles.shrinkable}
          >
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Below the full-screen top bar and far from the judgement line.
  container: {
    position: 'absolute',
    top: '22%',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: { maxWidth: '95%', paddingHorizontal: SPACING.lg },
});
