import type { ReactNode } from 'react';

import { AUDIO_ROUTE_ICONS } from '../../../components/audio/audioRouteAppearance';
import { useActiveProfileLabel } from '../../../components/audio/useActiveProfileLabel';
import { VolumeRow } from '../../../components/audio/VolumeRow';
import { NOTE_TYPES } from '../../../domain/pad/noteStyle';
import { usePreferences } from '../../../state/usePreferences';
import { DividedList } from '../../../ui/lists/DividedList';
import { ListRow } from '../../../ui/lists/ListRow';

export function VolumeList({ onChooseProfile }: { onChooseProfile: () => void }): ReactNode {
  const audioRoute = usePreferences(({ settings }) => settings.audioRoute);
  const profileLabel = useActiveProfileLabel();

  return (
    <DividedList>
      <VolumeRow channel="video" />
      <VolumeRow channel="metronome" />
      {NOTE_TYPES.map((type) => (
        <VolumeRow key={type} channel={type} />
      ))}
      <ListRow
        icon={AUDIO_ROUTE_ICONS[audioRoute]}
        title="Listening on"
        subtitle={profileLabel}
        hasChevron
        onPress={onChooseProfile}
      />
    </DividedList>
  );
}
