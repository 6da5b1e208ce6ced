import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BpmDialog } from '../../../components/dialogs/BpmDialog';
import { MAX_BPM, MIN_BPM, roundBpm } from '../../../domain/bpm';
import { clamp } from '../../../domain/primitives/clamp';
import { usePreferences } from '../../../state/usePreferences';
import type { StepDirection } from '../../../ui/accessibility/getAdjustableProps';
import { StepButton } from '../../../ui/buttons/StepButton';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { Pressable } from '../../../ui/touch/Pressable';

interface BpmStepperProps {
  bpm: number | null;
  onChange: (bpm: number) => void;
}

const PENCIL_SIZE_PT = 14;
/** A longer value pushes the pencil under the plus button on a 320 pt screen. */
const MAX_HERO_CHARACTER_COUNT = 5;

/** The first step sets the default BPM while `bpm` is null. Pressing the value opens the keypad. */
export function BpmStepper({ bpm, onChange }: BpmStepperProps): ReactNode {
  const { formatBpm, formatNumber } = useFormatter();
  const defaultBpm = usePreferences(({ settings }) => settings.defaultBpm);
  const [isTyping, setIsTyping] = useState(false);
  const valueText = bpm === null ? 'BPM' : formatNumber(bpm);

  function stepBpm(direction: StepDirection): void {
    onChange(bpm === null ? defaultBpm : clamp(roundBpm(bpm + direction), MIN_BPM, MAX_BPM));
  }

  return (
    <View style={styles.row}>
      <StepButton
        icon={Minus}
        label="Decrease BPM"
        variant="raised"
        isDisabled={bpm === MIN_BPM}
        onStep={() => stepBpm(-1)}
      />
      <Pressable
        aria-label={bpm === null ? 'Type BPM' : `Type BPM, ${formatBpm(bpm)}`}
        onPress={() => setIsTyping(true)}
        style={styles.value}
      >
        <Text
          variant="hero"
          color={bpm === null ? COLORS.textTertiary : COLORS.textPrimary}
          isCompact
          maxFontSizeMultiplier={1}
          style={valueText.length > MAX_HERO_CHARACTER_COUNT && styles.longValue}
        >
          {valueText}
        </Text>
        <View style={styles.pencil}>
          <Icon icon={Pencil} sizePt={PENCIL_SIZE_PT} />
        </View>
      </Pressable>
      <StepButton
        icon={Plus}
        label="Increase BPM"
        variant="raised"
        isDisabled={bpm === MAX_BPM}
        onStep={() => stepBpm(1)}
      />
      <BpmDialog
        isVisible={isTyping}
        onClose={() => setIsTyping(false)}
        title="Song BPM"
        bpm={bpm}
        onSubmit={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.xs },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  longValue: { fontSize: 44 },
  // The negative margin keeps the number centered.
  pencil: { marginLeft: SPACING.sm, marginRight: -PENCIL_SIZE_PT - SPACING.sm },
});
