import type { ReactNode } from 'react';

import { SpeedStepper } from '../../../components/video/SpeedStepper';
import type { StepperProps } from '../../../ui/inputs/Stepper';
import { usePractice, usePracticeActions } from '../usePlayer';

export function SpeedControl({ variant }: Pick<StepperProps, 'variant'>): ReactNode {
  const { updateVideo } = usePracticeActions();
  const speedPct = usePractice(({ video }) => video.speedPct);
  return (
    <SpeedStepper
      speedPct={speedPct}
      onChange={(nextSpeedPct) => updateVideo({ speedPct: nextSpeedPct })}
      variant={variant}
    />
  );
}
