import Metronome from 'lucide-react-native/icons/metronome';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { COLORS, RADII, SPACING } from '../../../ui/tokens';
import { Pressable } from '../../../ui/touch/Pressable';
import { useTheme } from '../../../ui/useTheme';
import { useMetronomeControls } from '../controls/useMetronomeControls';
import { overlayStyles } from './overlayStyles';

const MIN_UNIT_WINDOW_WIDTH_PT = 390;

export function MetronomePill(): ReactNode {
  const { accent } = useTheme();
  const { bpmText, toggleProps, bpmButtonProps } = useMetronomeControls();
  const { label, isOn, isDisabled, onChange } = toggleProps;
  const { width, fontScale } = useWindowDimensions();
  const hasUnit = width >= MIN_UNIT_WINDOW_WIDTH_PT * fontScale;

  return (
    <View style={[overlayStyles.pill, overlayStyles.shrinkable]}>
      <Pressable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        isDisabled={isDisabled}
        onPress={() => onChange(!isOn)}
      >
        <View style={[styles.circle, isOn && { backgroundColor: accent }]}>
          <Icon icon={Metronome} color={isOn ? COLORS.onAccent : accent} />
        </View>
      </Pressable>
      <Pressable {...bpmButtonProps} style={styles.bpmButton}>
        <Text weight="semibold" isCompact adjustsFontSizeToFit>
          {hasUnit ? `${bpmText ?? 'Set'} BPM` : (bpmText ?? 'BPM')}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    margin: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.raised,
  },
  bpmButton: { flexShrink: 1, justifyContent: 'center', paddingLeft: SPACING.xs, paddingRight: 14 },
});
