import { useState, type ReactNode } from 'react';

import type { AudioRoute, LatencyProfile } from '../../domain/latency/latencyProfile';
import { TapStep } from './TapStep';

interface CalibrationStepsProps {
  audioRoute: AudioRoute;
  onComplete: (profile: LatencyProfile) => void;
}

export function CalibrationSteps({ audioRoute, onComplete }: CalibrationStepsProps): ReactNode {
  const [inputLatencyMs, setInputLatencyMs] = useState<number | null>(null);

  function completeStep(latencyMs: number): void {
    if (inputLatencyMs === null) setInputLatencyMs(latencyMs);
    else onComplete({ inputLatencyMs, outputLatencyMs: latencyMs });
  }

  return (
    <TapStep audioRoute={audioRoute} inputLatencyMs={inputLatencyMs} onComplete={completeStep} />
  );
}
