import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';

import {
  AUDIO_ROUTE_ICONS,
  AUDIO_ROUTE_LABELS,
} from '../../../components/audio/audioRouteAppearance';
import { AUDIO_ROUTES, type AudioRoute } from '../../../domain/latency/latencyProfile';
import { usePreferenceActions, usePreferences } from '../../../state/usePreferences';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { DividedList } from '../../../ui/lists/DividedList';
import { ListRow } from '../../../ui/lists/ListRow';

export function LatencyProfileList({ onCalibrate }: { onCalibrate: () => void }): ReactNode {
  const { formatMs } = useFormatter();
  const { updateSettings } = usePreferenceActions();
  const activeRoute = usePreferences(({ settings }) => settings.audioRoute);
  const profiles = usePreferences(({ latencyProfiles }) => latencyProfiles);

  function describeProfile(audioRoute: AudioRoute): string {
    const profile = profiles[audioRoute];
    if (profile === null) return 'Not calibrated';
    return `Tap delay ${formatMs(profile.inputLatencyMs)} · sound delay ${formatMs(profile.outputLatencyMs)}`;
  }

  return (
    <DividedList>
      {AUDIO_ROUTES.map((audioRoute) => (
        <ListRow
          key={audioRoute}
          icon={AUDIO_ROUTE_ICONS[audioRoute]}
          title={AUDIO_ROUTE_LABELS[audioRoute]}
          subtitle={describeProfile(audioRoute)}
          isSelected={audioRoute === activeRoute}
          onPress={() => updateSettings({ audioRoute })}
        />
      ))}
      <ListRow icon={Crosshair} title="Calibrate timing" hasChevron onPress={onCalibrate} />
    </DividedList>
  );
}
