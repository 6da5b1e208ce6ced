import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { StepButton } from '../../../ui/buttons/StepButton';
import { usePlayer } from '../usePlayer';

export function FrameStepButtons({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { controller } = usePlayer().session;
  return (
    <View style={[styles.row, style]}>
      <StepButton
        icon={StepBack}
        iconSizePt={20}
        label="Previous frame"
        onStep={() => controller.stepFrames(-1)}
      />
      <StepButton
        icon={StepForward}
        iconSizePt={20}
        label="Next frame"
        onStep={() => controller.stepFrames(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
