import type { ReactNode } from 'react';

import { AudioRouteRow } from '../../components/audio/AudioRouteRow';
import {
  AUDIO_ROUTES,
  UNCALIBRATED_LATENCY_PROFILE,
  type LatencyProfile,
} from '../../domain/latency/latencyProfile';
import { selectActiveLatencyProfile } from '../../domain/settings';
import { usePreferences } from '../../state/usePreferences';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { COLORS } from '../../ui/tokens';
import { FormLayout } from './FormLayout';
import { Instructions } from './Instructions';

interface CalibrationIntroProps {
  onStart: () => void;
  onAdjust: (profile: LatencyProfile) => void;
}

export function CalibrationIntro({ onStart, onAdjust }: CalibrationIntroProps): ReactNode {
  const activeProfile = usePreferences(selectActiveLatencyProfile);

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
          onPress: () => onAdjust(activeProfile ?? UNCALIBRATED_LATENCY_PROFILE),
        },
      ]}
    >
      <Card isList role="radiogroup" aria-label="Sound output">
        {AUDIO_ROUTES.map((audioRoute) => (
          <AudioRouteRow key={audioRoute} audioRoute={audioRoute} />
        ))}
      </Card>
      <Text variant="small" color={COLORS.textSecondary}>
        You’ll tap along to clicks twice, about 30 seconds each. Turn the volume up and hold your
        phone the way you play.
      </Text>
    </FormLayout>
  );
}
