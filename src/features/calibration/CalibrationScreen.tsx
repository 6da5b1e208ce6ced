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
  | { name: 'editing'; audioRoute: AudioRoute; profile: LatencyProfile; isMeasured: boolean };

export function CalibrationScreen(): ReactNode {
  const audioRoute = usePreferences(({ settings }) => settings.audioRoute);
  const [stage, setStage] = useState<Stage>({ name: 'intro' });
  const isLandscape = useIsLandscape();

  return (
    <Screen header={<ScreenHeader title="Calibrate timing" />} isFullWidth={isLandscape}>
      {stage.name === 'intro' && (
        <CalibrationIntro
          onStart={() => setStage({ name: 'measuring' })}
          onAdjust={(profile) =>
            setStage({ name: 'editing', audioRoute, profile, isMeasured: false })
          }
        />
      )}
      {stage.name === 'measuring' && (
        // The key restarts from step 1 for another audioRoute, which both steps must share.
        <CalibrationSteps
          key={audioRoute}
          audioRoute={audioRoute}
          onComplete={(profile) =>
            setStage({ name: 'editing', audioRoute, profile, isMeasured: true })
          }
        />
      )}
      {stage.name === 'editing' && (
        <ProfileEditor
          audioRoute={stage.audioRoute}
          initialProfile={stage.profile}
          isMeasured={stage.isMeasured}
        />
      )}
    </Screen>
  );
}
