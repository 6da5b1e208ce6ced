import type { ReactNode } from 'react';

import { AUDIO_ROUTE_ICONS, AUDIO_ROUTE_LABELS } from '../../components/audio/audioRouteAppearance';
import {
  AUDIO_ROUTES,
  UNCALIBRATED_LATENCY_PROFILE,
  type LatencyProfile,
} from '../../domain/latency/latencyProfile';
import { usePreferenceActions, usePreferences } from '../../state/usePreferences';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Card } from '../../ui/layout/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { Text } from '../../ui/Text';
import { COLORS } from '../../ui/tokens';
import { FormLayout } from './FormLayout';
import { Instructions } from './Instructions';

interface CalibrationIntroProps {
  onStart: () => void;
  onAdjust: (profile: LatencyProfile) => void;
}

/** Choosing a route also makes it the active one, because it is what the user is listening on. */
export function CalibrationIntro({ onStart, onAdjust }: CalibrationIntroProps): ReactNode {
  const activeRoute = usePreferences(({ settings }) => settings.audioRoute);
  const profiles = usePreferences(({ latencyProfiles }) => latencyProfiles);
  const { updateSettings } = usePreferenceActions();
  const { formatMs } = useFormatter();

  function describeProfile(profile: LatencyProfile | null): string {
    if (profile === null) return 'Not calibrated';
    const { inputLatencyMs, outputLatencyMs } = profile;
    return `Tap delay ${formatMs(inputLatencyMs)} · Sound delay ${formatMs(outputLatencyMs)}`;
  }

  return (
    <FormLayout
      instructions={
        <Instructions
          title="What are you listening on?"
          message="Speakers and headphones each add their own delay, which makes good taps look late. Measure it once and your takes leave it out."
        />
      }
      actions={[
        { label: 'Start calibration', onPress: onStart },
        {
          label: 'Adjust by hand',
          onPress: () => onAdjust(profiles[activeRoute] ?? UNCALIBRATED_LATENCY_PROFILE),
        },
      ]}
    >
      <Card isList role="radiogroup" aria-label="Sound output">
        {AUDIO_ROUTES.map((route) => (
          <ListRow
            key={route}
            icon={AUDIO_ROUTE_ICONS[route]}
            title={AUDIO_ROUTE_LABELS[route]}
            subtitle={describeProfile(profiles[route])}
            isSelected={route === activeRoute}
            onPress={() => updateSettings({ audioRoute: route })}
          />
        ))}
      </Card>
      <Text variant="small" color={COLORS.textSecondary}>
        You’ll tap along to clicks twice, about 30 seconds each. Turn the volume up and hold your
        device the way you play.
      </Text>
    </FormLayout>
  );
}
