import type { ReactNode } from 'react';

import { hasHighOutputLatency } from '../../../domain/latency/padSoundMuting';
import { selectActiveLatencyProfile } from '../../../domain/settings';
import { usePreferenceActions, usePreferences } from '../../../state/usePreferences';
import { Divider } from '../../../ui/lists/Divider';
import { ToggleRow } from '../../../ui/lists/ToggleRow';

/** Continues a list. It is empty unless the active profile's output latency is high. */
export function MuteLiveSoundsRow(): ReactNode {
  const { updateSettings } = usePreferenceActions();
  const isMuteEnabled = usePreferences(({ settings }) => settings.shouldMuteDelayedPadSounds);
  const profile = usePreferences(selectActiveLatencyProfile);

  if (!hasHighOutputLatency(profile)) return null;
  return (
    <>
      <Divider />
      <ToggleRow
        title="Mute live tap sounds"
        subtitle="You hear them late on this output, which can pull you off the beat."

        isOn={isMuteEnabled}
        onChange={(isOn) => updateSettings({ shouldMuteDelayedPadSounds: isOn })}
      />
    </>
  );
}
