import { useState, type ReactNode } from 'react';

import type { AudioRoute, LatencyProfile } from '../../domain/latency/latencyProfile';
import { usePreferences } from '../../state/usePreferences';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { useIsLandscape } from '../../ui/layout/useIsLandscape';
import { CalibrationIntro } from './CalibrationIntro';
import { CalibrationSteps } from './CalibrationSteps';
import { ProfileEditor } from './ProfileEditor';

type Stage =
  | { name: 'intro' | 'measuring' }
  | { name: 'editing'; route: AudioRoute; profile: LatencyProfile; isMeasured: boolean };

export function CalibrationScreen(): ReactNode {
  const route = usePreferences(({ settings }) => settings.audioRoute);
  const [stage, setStage] = useState<Stage>({ name: 'intro' });
  const isLandscape = useIsLandscape();

  return (
    <Screen header={<ScreenHeader title="Calibrate timing" />} isFullWidth={isLandscape}>
      {stage.name === 'intro' && (
        <CalibrationIntro
          onStart={() => setStage({ name: 'measuring' })}
          onAdjust={(profile) => setStage({ name: 'editing', route, profile, isMeasured: false })}
        />
      )}
      {stage.name === 'measuring' && (
        // The key restarts from step 1 on a route change: both steps must measure the same route.
        <CalibrationSteps
          key={route}
          route={route}
          onComplete={(profile) => setStage({ name: 'editing', route, profile, isMeasured: true })}
        />
      )}
      {stage.name === 'editing' && (
        <ProfileEditor
          route={stage.route}
          initialProfile={stage.profile}
          isMeasured={stage.isMeasured}
        />
      )}
    </Screen>
  );
}
