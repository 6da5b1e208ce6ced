import type { ReactNode } from 'react';

import { hasHighOutputLatency } from '../../../domain/latency/padSoundMuting';
import { selectActiveLatencyProfile } from '../../../domain/settings';
import { usePreferenceActions, usePreferences } from '../../../state/usePreferences';
import { Toggle } from '../../../ui/inputs/Toggle';
import { Divider } from '../../../ui/lists/Divider';
import { ListRow } from '../../../ui/lists/ListRow';

const LABEL = 'Mute live tap sounds';

/** Continues a list. It is empty unless the active profile's output latency is high. */
export function MuteLiveSoundsRow(): ReactNode {
  const { updateSettings } = usePreferenceActions();
  const isMuteEnabled = usePreferences(({ settings }) => settings.shouldMuteDelayedPadSounds);
  const profile = usePreferences(selectActiveLatencyProfile);

  if (!hasHighOutputLatency(profile)) return null;
  return (
    <>
      <Divider />
      <ListRow
        title={LABEL}
        subtitle="You hear them late on this output, which can pull you off the beat."
        trailing={
          <Toggle
            label={LABEL}
            isOn={isMuteEnabled}
            onChange={(isOn) => updateSettings({ shouldMuteDelayedPadSounds: isOn })}
          />
        }
      />
    </>
  );
}
