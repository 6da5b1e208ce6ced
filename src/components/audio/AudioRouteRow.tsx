import type { ReactNode } from 'react';

import type { AudioRoute } from '../../domain/latency/latencyProfile';
import { usePreferenceActions, usePreferences } from '../../state/usePreferences';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { ListRow } from '../../ui/lists/ListRow';
import { AUDIO_ROUTE_ICONS, AUDIO_ROUTE_LABELS } from './audioRouteAppearance';

/** Shows the latency profile of `audioRoute`. Pressing it makes that route the active one. */
export function AudioRouteRow({ audioRoute }: { audioRoute: AudioRoute }): ReactNode {
  const { formatMs } = useFormatter();
  const { updateSettings } = usePreferenceActions();
  const isActive = usePreferences(({ settings }) => settings.audioRoute === audioRoute);
  const profile = usePreferences(({ latencyProfiles }) => latencyProfiles[audioRoute]);

  return (
    <ListRow
      icon={AUDIO_ROUTE_ICONS[audioRoute]}
      title={AUDIO_ROUTE_LABELS[audioRoute]}
      subtitle={
        profile === null
          ? 'Not calibrated'
          : `Tap delay ${formatMs(profile.inputLatencyMs)} · Sound delay ${formatMs(profile.outputLatencyMs)}`
      }
      isSelected={isActive}
      onPress={() => updateSettings({ audioRoute })}
    />
  );
}
