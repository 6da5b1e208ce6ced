import { useState, type ReactNode } from 'react';

import { createLatencyProfile } from '../../domain/calibration';
import type { AudioRoute, LatencyProfile } from '../../domain/latencyProfile';
import { TapStep } from './TapStep';

interface CalibrationStepsProps {
  route: AudioRoute;
  onComplete: (profile: LatencyProfile) => void;
}

export function CalibrationSteps({ route, onComplete }: CalibrationStepsProps): ReactNode {
  const [videoClickDelayMs, setVideoClickDelayMs] = useState<number | null>(null);

  if (videoClickDelayMs === null) {
    return <TapStep route={route} source="video" onComplete={setVideoClickDelayMs} />;
  }
  return (
    <TapStep
      route={route}
      source="metronome"
      onComplete={(delayMs) => onComplete(createLatencyProfile(videoClickDelayMs, delayMs))}
    />
  );
}
