import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePadGestures } from '../../components/pad/usePadGestures';
import { CALIBRATION_TAP_COUNT } from '../../domain/latency/calibration';
import { Text } from '../../ui/Text';
import { COLORS, RADII, SPACING } from '../../ui/tokens';
import { TapCountRing } from './TapCountRing';

const MAX_RING_SIZE_PT = 180;

interface CalibrationPadProps {
  tapCount: number;
  hint: string;
  onTap: (hostTimeMs: number) => void;
}

/** Plays no sound and shows no beat, so that the user follows the clicks alone. */
export function CalibrationPad({ tapCount, hint, onTap }: CalibrationPadProps): ReactNode {
  const [ringSizePt, setRingSizePt] = useState(MAX_RING_SIZE_PT);
  const padProps = usePadGestures(({ phase, hostTimeMs }) => {
    if (phase === 'start') onTap(hostTimeMs);
  });

  return (
    <View
      {...padProps}
      accessible
      role="button"
      aria-label={`Calibration pad, ${tapCount} of ${CALIBRATION_TAP_COUNT} taps`}
      accessibilityHint={hint}
      style={styles.pad}
    >
      <View
        style={styles.ringFrame}
        onLayout={({ nativeEvent }) => setRingSizePt(nativeEvent.layout.height)}
      >
        <TapCountRing tapCount={tapCount} sizePt={ringSizePt} />
      </View>
      <Text color={COLORS.textSecondary} isCompact style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    pointerEvents: 'box-only',
  },
  ringFrame: { height: MAX_RING_SIZE_PT, flexShrink: 1 },
  hint: { flexShrink: 0 },
});
