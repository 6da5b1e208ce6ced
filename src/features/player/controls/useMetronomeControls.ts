import { selectTempoSettings } from '../../../state/practiceStore';
import { usePreferences } from '../../../state/usePreferences';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import type { ToggleProps } from '../../../ui/inputs/Toggle';
import type { PressableProps } from '../../../ui/touch/Pressable';
import { useIsRecordingActive, usePlayer, usePractice, usePracticeActions } from '../usePlayer';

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
  const { updateVideo } = usePracticeActions();
  const defaultBpm = usePreferences(({ settings }) => settings.defaultBpm);
  const isDisabled = useIsRecordingActive();
  const isOn = usePractice(({ video }) => video.isMetronomeEnabled);
  const bpm = usePractice((data) => selectTempoSettings(data).bpm);

  function setMetronomeEnabled(isMetronomeEnabled: boolean): void {
    // `gridSource` stays 'default', so tempo detection can still replace the default BPM.
    if (isMetronomeEnabled && bpm === null) updateVideo({ isMetronomeEnabled, bpm: defaultBpm });
    else updateVideo({ isMetronomeEnabled });
  }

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
