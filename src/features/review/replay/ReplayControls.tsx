import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MirrorButton } from '../../../components/video/MirrorButton';
import { PlayButton } from '../../../components/video/PlayButton';
import { SpeedStepper } from '../../../components/video/SpeedStepper';
import { TimeReadout } from '../../../components/video/TimeReadout';
import { SPACING } from '../../../ui/tokens';
import { useReview } from '../useReview';

export function ReplayControls({ hasTime }: { hasTime: boolean }): ReactNode {
  const { playback, replayer, isMirrored, setIsMirrored } = useReview();
  const { controller } = playback;
  const { status, speedPct } = useStore(controller.store);
  const isDisabled = status !== 'ready';

  return (
    <View style={styles.controls}>
      <PlayButton controller={controller} onPlay={() => replayer.play()} />
      {hasTime && (
        <View style={styles.fill}>
          <TimeReadout controller={controller} />
        </View>
      )}
      <SpeedStepper
        speedPct={speedPct}
        isDisabled={isDisabled}
        onChange={(nextSpeedPct) => controller.setSpeedPct(nextSpeedPct)}
        style={hasTime ? styles.stepper : styles.fill}
      />
      <MirrorButton isOn={isMirrored} isDisabled={isDisabled} onChange={setIsMirrored} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  stepper: { minWidth: 140 },
});
