import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getMaxLoopPointS, type LoopPointName } from '../../../domain/practice/loop';
import { formatDuration } from '../../../ui/formatting/formatTime';
import { Stepper } from '../../../ui/inputs/Stepper';
import { SPACING } from '../../../ui/tokens';
import { useIsRecordingActive, usePractice } from '../usePlayer';
import { useLoopActions } from './useLoopActions';

export function LoopPointSteppers({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <LoopPointStepper pointName="loopStartS" label="Loop start" letter="A" />
      <LoopPointStepper pointName="loopEndS" label="Loop end" letter="B" />
    </View>
  );
}

interface LoopPointStepperProps {
  pointName: LoopPointName;
  label: string;
  letter: string;
}

function LoopPointStepper({ pointName, label, letter }: LoopPointStepperProps): ReactNode {
  const { setPoint, setPointAtPlayhead } = useLoopActions();
  const isRecordingActive = useIsRecordingActive();
  const timeS = usePractice(({ video }) => video[pointName]);
  const maxTimeS = usePractice(({ video }) => getMaxLoopPointS(video.durationMs));

  return (
    <Stepper
      label={label}
      valueText={timeS === null ? '–:––' : formatDuration(timeS * 1000)}
      accessibleValueText={timeS === null ? 'Not set' : undefined}
      valueAction={{ label: `Set ${letter}`, onPress: () => setPointAtPlayhead(pointName) }}
      isAtMin={timeS === null || timeS === 0}
      isAtMax={timeS === null || timeS === maxTimeS}
      isDisabled={isRecordingActive}
      onStep={(direction) => setPoint(pointName, (timeS ?? 0) + direction)}
      style={styles.stepper}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stepper: { flex: 1 },
});
