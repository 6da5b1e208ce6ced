import { selectActiveLatencyProfile } from '../../domain/settings';
import { usePreferences } from '../../state/usePreferences';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { AUDIO_ROUTE_LABELS } from './audioRouteAppearance';

/** Returns the active route with the sum of its two latencies. */
export function useActiveProfileLabel(): string {
  const { formatMs } = useFormatter();
  const audioRoute = usePreferences(({ settings }) => settings.audioRoute);
  const profile = usePreferences(selectActiveLatencyProfile);
  const latencyText =
    profile === null
      ? 'not calibrated'
      : `${formatMs(profile.inputLatencyMs + profile.outputLatencyMs)} total delay`;
  return `${AUDIO_ROUTE_LABELS[audioRoute]}, ${latencyText}`;
}
