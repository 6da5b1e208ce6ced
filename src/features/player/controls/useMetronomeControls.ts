import { selectTempoSettings } from '../../../state/practiceStore';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import type { ToggleProps } from '../../../ui/inputs/Toggle';
import type { PressableProps } from '../../../ui/touch/Pressable';
import { useIsRecording, usePlayer, usePractice } from '../usePlayer';
import { useSetMetronomeEnabled } from '../useSetMetronomeEnabled';

interface MetronomeControls {
  /** The BPM without its unit, or null while it is unset. */
  bpmText: string | null;
  toggleProps: ToggleProps;
  /** For the button that opens the metronome sheet. */
  bpmButtonProps: PressableProps;
}

export function useMetronomeControls(): MetronomeControls {
  const { openSheet } = usePlayer();
  const { formatBpm, formatNumber } = useFormatter();
  const setMetronomeEnabled = useSetMetronomeEnabled();
  const isDisabled = useIsRecording();
  const isOn = usePractice(({ video }) => video.isMetronomeEnabled);
  const bpm = usePractice((data) => selectTempoSettings(data).bpm);

  return {
    bpmText: bpm === null ? null : formatNumber(bpm),
    toggleProps: { label: 'Metronome', isOn, isDisabled, onChange: setMetronomeEnabled },
    bpmButtonProps: {
      'aria-label': bpm === null ? 'Set BPM' : `Set BPM, ${formatBpm(bpm)}`,
      isDisabled,
      onPress: () => openSheet('metronome'),
    },
  };
}
