import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Metronome from 'lucide-react-native/icons/metronome';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Toggle } from '../../../ui/inputs/Toggle';
import { Text } from '../../../ui/Text';
import { COLORS, RADII } from '../../../ui/tokens';
import { Pressable } from '../../../ui/touch/Pressable';
import { useMetronomeControls } from '../controls/useMetronomeControls';
import { ControlCard } from './ControlCard';

/** A longer BPM, one with decimals, needs the room of the icon. */
const MAX_BPM_LENGTH_WITH_ICON = 3;

export function MetronomeCard(): ReactNode {
  const { bpmText, toggleProps, bpmButtonProps } = useMetronomeControls();
  const hasIcon = bpmText === null || bpmText.length <= MAX_BPM_LENGTH_WITH_ICON;

  return (
    <ControlCard title="Metronome" accessory={<Toggle {...toggleProps} />}>
      <Pressable {...bpmButtonProps} style={styles.button}>
        {hasIcon && <Icon icon={Metronome} />}
        <Text variant="heading" align="center" isCompact adjustsFontSizeToFit style={styles.value}>
          {bpmText ?? 'Set BPM'}
          {bpmText !== null && (
            <Text variant="small" weight="semibold" color={COLORS.textSecondary} isCompact>
              {'  BPM'}
            </Text>
          )}
        </Text>
        <Icon icon={ChevronRight} sizePt={18} />
      </Pressable>
    </ControlCard>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 46,
    paddingHorizontal: 11,
    borderRadius: RADII.control,
    backgroundColor: COLORS.raised,
  },
  value: { flex: 1 },
});
