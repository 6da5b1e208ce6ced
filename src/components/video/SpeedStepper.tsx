import type { ReactNode } from 'react';

import {
  clampSpeedPct,
  MAX_SPEED_PCT,
  MIN_SPEED_PCT,
  NORMAL_SPEED_PCT,
  SPEED_STEP_PCT,
} from '../../domain/practice/speed';
import { useServices } from '../../state/useServices';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Stepper, type StepperProps } from '../../ui/inputs/Stepper';

interface SpeedStepperProps extends Pick<StepperProps, 'isDisabled' | 'style' | 'variant'> {
  speedPct: number;
  onChange: (speedPct: number) => void;
}

export function SpeedStepper({ speedPct, onChange, ...props }: SpeedStepperProps): ReactNode {
  const services = useServices();
  const { formatPercent } = useFormatter();

  function resetSpeed(): void {
    services.playHaptic('impact');
    onChange(NORMAL_SPEED_PCT);
  }

  return (
    <Stepper
      label="Speed"
      valueText={formatPercent(speedPct)}
      isAtMin={speedPct <= MIN_SPEED_PCT}
      isAtMax={speedPct >= MAX_SPEED_PCT}
      onStep={(direction) => onChange(clampSpeedPct(speedPct + direction * SPEED_STEP_PCT))}
      longPressAction={{ hint: 'Press and hold for normal speed', onLongPress: resetSpeed }}
      {...props}
    />
  );
}
