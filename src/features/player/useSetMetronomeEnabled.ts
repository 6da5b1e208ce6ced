import { selectTempoSettings } from '../../state/practiceStore';
import { usePreferences } from '../../state/usePreferences';
import { usePractice, usePracticeActions } from './usePlayer';

/** Switching the metronome on gives a video without a BPM the default one. */
export function useSetMetronomeEnabled(): (isMetronomeEnabled: boolean) => void {
  const { updateVideo } = usePracticeActions();
  const hasBpm = usePractice((data) => selectTempoSettings(data).bpm !== null);
  const defaultBpm = usePreferences(({ settings }) => settings.defaultBpm);

  return (isMetronomeEnabled) => {
    // `gridSource` stays 'default', so tempo detection can still replace this BPM.
    if (isMetronomeEnabled && !hasBpm) updateVideo({ isMetronomeEnabled, bpm: defaultBpm });
    else updateVideo({ isMetronomeEnabled });
  };
}
