import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { AudioRoute } from '../../domain/latencyProfile';
import type { ClickSource } from '../../playback/calibration/ClickTrack';
import { AUDIO_ROUTE_ICONS, AUDIO_ROUTE_LABELS } from '../../ui/audioRouteAppearance';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Stat } from '../../ui/Stat';
import { StatRow } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';
import { useFormatter } from '../../ui/useFormatter';
import { CalibrationPad } from './CalibrationPad';
import { getStepText } from './getStepText';
import { Instructions } from './Instructions';
import { TapStepLayout } from './TapStepLayout';
import { useCalibrationSession } from './useCalibrationSession';

interface TapStepProps {
  route: AudioRoute;
  source: ClickSource;
  onComplete: (delayMs: number) => void;
}

export function TapStep({ route, source, onComplete }: TapStepProps): ReactNode {
  const session = useCalibrationSession(source);
  const { status, tapCount, estimate } = useStore(session.store);
  const { formatMs } = useFormatter();
  const { title, message, padHint, actionLabel } = getStepText(source, status);
  const isPlaying = status === 'countIn' || status === 'tapping';

  function runAction(): void {
    if (status === 'complete' && estimate !== null) onComplete(estimate.latencyMs);
    else session.startMeasurement();
  }

  return (
    <TapStepLayout
      instructions={
        <>
          <View style={styles.progressRow}>
            <Badge
              icon={AUDIO_ROUTE_ICONS[route]}
              label={AUDIO_ROUTE_LABELS[route]}
              variant="raised"
              size="medium"
            />
            <Text variant="label" color={COLORS.textTertiary}>
              {source === 'video' ? 'Step 1 of 2' : 'Step 2 of 2'}
            </Text>
          </View>
          <Instructions title={title} message={message} />
        </>
      }
      pad={
        <CalibrationPad
          tapCount={tapCount}
          hint={padHint}
          onTap={(hostTimeMs) => session.addTap(hostTimeMs)}
        />
      }
      statistics={
        <Card>
          <StatRow>
            <Stat
              label={status === 'complete' ? 'Delay' : 'Delay so far'}
              value={estimate ? formatMs(estimate.latencyMs) : '–'}
            />
            <Stat label="Margin" value={estimate ? `±${formatMs(estimate.marginMs)}` : '–'} />
          </StatRow>
        </Card>
      }
      action={
        <Button
          label={actionLabel}
          variant={isPlaying ? 'secondary' : 'primary'}
          onPress={runAction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  progressRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
