import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Button } from '../../../ui/buttons/Button';
import { Text } from '../../../ui/Text';
import { COLORS, RADII } from '../../../ui/tokens';
import { Pressable } from '../../../ui/touch/Pressable';
import { RecordingStatus } from '../recording/RecordingStatus';
import { useRecordButtonProps } from '../recording/useRecordButtonProps';
import { useRecordingState } from '../usePlayer';
import { overlayStyles } from './overlayStyles';

const MIN_LABELED_WINDOW_WIDTH_PT = 360;

/** Record, Cancel or Stop, with a visible label. */
export function RecordPill({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = useRecordButtonProps();
  const { status } = useRecordingState();
  const { pill, pillButton, shrinkable } = overlayStyles;

  if (status === 'countdown') {
    return <Button {...buttonProps} label="Cancel" variant="overVideo" style={style} />;
  }
  if (status === 'recording') {
    return (
      <Pressable {...buttonProps} style={[pill, shrinkable, styles.stopPill, style]}>
        <RecordingStatus />
        <View style={styles.stopCircle}>
          <View style={styles.stopSymbol} />
        </View>
      </Pressable>
    );
  }
  return (
    <Pressable {...buttonProps} style={[pill, pillButton, style]}>
      <View style={styles.recordSymbol} />
      {width / fontScale >= MIN_LABELED_WINDOW_WIDTH_PT && (
        <Text weight="semibold" isCompact>
          Record
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  recordSymbol: { width: 16, height: 16, borderRadius: RADII.pill, backgroundColor: COLORS.record },
  stopPill: { gap: 10, paddingLeft: 14, paddingRight: 4 },
  stopCircle: { padding: 11, borderRadius: RADII.pill, backgroundColor: COLORS.record },
  stopSymbol: { width: 14, height: 14, borderRadius: 3, backgroundColor: COLORS.thumb },
});
