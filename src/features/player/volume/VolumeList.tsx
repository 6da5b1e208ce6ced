import type { ReactNode } from 'react';

import { useActiveProfileLabel } from '../../../components/useActiveProfileLabel';
import { VolumeRow } from '../../../components/VolumeRow';
import { NOTE_TYPES } from '../../../domain/noteStyle';
import { usePreferences } from '../../../state/usePreferences';
import { AUDIO_ROUTE_ICONS } from '../../../ui/audioRouteAppearance';
import { DividedList } from '../../../ui/DividedList';
import { ListRow } from '../../../ui/ListRow';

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
        value={profileLabel}
        hasChevron
        onPress={onChooseProfile}
      />
    </DividedList>
  );
}
