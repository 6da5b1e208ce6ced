import type { ReactNode } from 'react';

import { useActiveProfileLabel } from '../../../components/useActiveProfileLabel';
import { VolumeRow } from '../../../components/VolumeRow';
import { NOTE_TYPES } from '../../../domain/noteStyle';
import { hasHighOutputLatency } from '../../../domain/padSoundMuting';
import { selectActiveLatencyProfile } from '../../../state/preferencesStore';
import { usePreferenceActions, usePreferences } from '../../../state/usePreferences';
import { AUDIO_ROUTE_ICONS } from '../../../ui/audioRouteAppearance';
import { DividedList } from '../../../ui/DividedList';
import { ListRow } from '../../../ui/ListRow';
import { Toggle } from '../../../ui/Toggle';

const MUTE_LABEL = 'Mute live tap sounds';

export function VolumeList({ onChooseProfile }: { onChooseProfile: () => void }): ReactNode {
  const { updateSettings } = usePreferenceActions();
  const audioRoute = usePreferences(({ settings }) => settings.audioRoute);
  const isMuteEnabled = usePreferences(({ settings }) => settings.shouldMuteDelayedPadSounds);
  const profile = usePreferences(selectActiveLatencyProfile);
  const profileLabel = useActiveProfileLabel();

  return (
    <DividedList>
      {/* First, because a seventh row is below the fold in landscape. */}
      {hasHighOutputLatency(profile) && (
        <ListRow
          title={MUTE_LABEL}
          subtitle="You hear them late on this output, which can pull you off the beat."
          trailing={
            <Toggle
              label={MUTE_LABEL}
              isOn={isMuteEnabled}
              onChange={(isOn) => updateSettings({ shouldMuteDelayedPadSounds: isOn })}
            />
          }
        />
      )}
      <VolumeRow channel="video" />
      <VolumeRow channel="metronome" />
      {NOTE_TYPES.map((type) => (
        <VolumeRow key={type} channel={type} />
      ))}
      <ListRow
        icon={AUDIO_ROUTE_ICONS[audioRoute]}
        title="Listening on"
        value={profileLabel}
        hasChevron
        onPress={onChooseProfile}
      />
    </DividedList>
  );
}
