import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MIN_TOUCH_TARGET_PT, RADII } from '../../../ui/tokens';
import { Pressable } from '../../../ui/touch/Pressable';
import { useIsRecordingActive } from '../usePlayer';
import { useRecordButtonProps } from './useRecordButtonProps';

const SYMBOL_SIZE_FRACTION = 0.46;

export function RecordButton({ sizePt = MIN_TOUCH_TARGET_PT }: { sizePt?: number }): ReactNode {
  const buttonProps = useRecordButtonProps();
  const isRecordingActive = useIsRecordingActive();
  const symbolSizePt = Math.round(sizePt * SYMBOL_SIZE_FRACTION);

  return (
    <Pressable {...buttonProps} style={[styles.ring, { width: sizePt, height: sizePt }]}>
      <View
        style={[
          styles.symbol,
          { width: symbolSizePt, height: symbolSizePt },
          isRecordingActive && styles.stopSymbol,
        ]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: COLORS.textPrimary,
    borderRadius: RADII.pill,
  },
  symbol: { borderRadius: RADII.pill, backgroundColor: COLORS.record },
  stopSymbol: { borderRadius: 6, transform: [{ scale: 0.85 }] },
});
