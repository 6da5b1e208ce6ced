import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBeatGrid } from '../../../domain/practice/tempoSettings';
import { selectTempoSettings } from '../../../state/practiceStore';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { Stepper } from '../../../ui/inputs/Stepper';
import { SectionLabel } from '../../../ui/lists/SectionLabel';
import { Text } from '../../../ui/Text';
import { COLORS, RADII, SPACING } from '../../../ui/tokens';
import { Pressable, type PressableProps } from '../../../ui/touch/Pressable';
import { usePlayer, usePractice } from '../usePlayer';
import { BeatWaveform } from './BeatWaveform';
import type { GridEditor } from './GridEditor';

function ActionButton({ children, ...props }: PressableProps): ReactNode {
  return (
    <Pressable style={styles.button} {...props}>
      <Text variant="chip" isCompact>
        {children}
      </Text>
    </Pressable>
  );
}

export function FirstBeatControls({ editor }: { editor: GridEditor }): ReactNode {
  const { formatVideoTime } = useFormatter();
  const { controller } = usePlayer().session;
  const owner = usePractice(selectTempoSettings);
  const { firstBeatMs, isGridAligned } = owner;
  const grid = getBeatGrid(owner);

  return (
    <>
      <SectionLabel>First beat</SectionLabel>
      <BeatWaveform grid={grid} />
      <View style={styles.row}>
        <Stepper
          label="First beat"
          valueText={formatVideoTime(firstBeatMs, 3)}
          isDisabled={grid === null}
          isAtMin={firstBeatMs <= 0}
          onStep={(direction) => editor.setFirstBeat(firstBeatMs + direction)}
          style={styles.stepper}
        />
        <ActionButton
          aria-label="Set first beat here"
          isDisabled={grid === null}
          onPress={() => editor.setFirstBeat(controller.getVideoTimeMs())}
        >
          Set here
        </ActionButton>
        <ActionButton
          aria-label="Reset first beat"
          isDisabled={firstBeatMs === 0 && !isGridAligned}
          onPress={() => editor.resetFirstBeat()}
        >
          Reset
        </ActionButton>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  // The stepper takes nearly all spare width; the buttons fill their line only once they wrap.
  stepper: { flexGrow: 100, flexBasis: 196 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: COLORS.raised,
  },
});
