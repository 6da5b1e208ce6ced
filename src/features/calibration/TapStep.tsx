import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AUDIO_ROUTE_ICONS, AUDIO_ROUTE_LABELS } from '../../components/audio/audioRouteAppearance';
import { getOutputLatencyMs } from '../../domain/latency/calibration';
import type { AudioRoute } from '../../domain/latency/latencyProfile';
import { Button } from '../../ui/buttons/Button';
import { Badge } from '../../ui/display/Badge';
import { Stat } from '../../ui/display/Stat';
import { StatRow } from '../../ui/display/StatRow';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';
import { CalibrationPad } from './CalibrationPad';
import { DiscardGuard } from './DiscardGuard';
import { getStepText } from './getStepText';
import { Instructions } from './Instructions';
import { TapStepLayout } from './TapStepLayout';
import { useCalibrationSession } from './useCalibrationSession';

interface TapStepProps {
  audioRoute: AudioRoute;
  /** The result of step 1, which step 2 subtracts from its taps. Null in step 1. */
  inputLatencyMs: number | null;
  onComplete: (latencyMs: number) => void;
}

const RESULT_LABELS = { video: 'Tap delay', metronome: 'Sound delay' };

export function TapStep({ audioRoute, inputLatencyMs, onComplete }: TapStepProps): ReactNode {
  const source = inputLatencyMs === null ? 'video' : 'metronome';
  const session = useCalibrationSession(source);
  const { status, tapCount, estimate } = useStore(session.store);
  const { formatMs } = useFormatter();
  const { title, message, padHint, actionLabel } = getStepText(source, status);
  const isPlaying = status === 'countIn' || status === 'tapping';
  const tapDelayMs = estimate?.latencyMs ?? 0;
  const latencyMs = Math.round(
    inputLatencyMs === null ? tapDelayMs : getOutputLatencyMs(inputLatencyMs, tapDelayMs),
  );

  function runAction(): void {
    if (status === 'complete') onComplete(latencyMs);
    else session.startMeasurement();
  }

  return (
    <>
      <TapStepLayout
        instructions={
          <>
            <View style={styles.progressRow}>
              <Badge
                icon={AUDIO_ROUTE_ICONS[audioRoute]}
                label={AUDIO_ROUTE_LABELS[audioRoute]}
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
                label={status === 'complete' ? RESULT_LABELS[source] : 'Delay so far'}
                value={estimate ? formatMs(latencyMs) : '–'}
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
      <DiscardGuard hasUnsavedValues={source === 'metronome' || status === 'complete'} />
    </>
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
