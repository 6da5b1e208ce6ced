import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useServices } from '../../state/useServices';
import { IconButton, type IconButtonProps } from './IconButton';

interface StepButtonProps extends Omit<IconButtonProps, 'onPress'> {
  onStep: () => void;
}

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 100;

/** An IconButton that steps once for a press and repeatedly while it is held. */
export function StepButton({ onStep, isDisabled = false, ...props }: StepButtonProps): ReactNode {
  const services = useServices();
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && isDisabled) setIsHeld(false);

  const repeatStep = useEffectEvent(() => {
    services.playHaptic('selection');
    onStep();
  });

  useEffect(() => {
    if (!isHeld) return undefined;
    repeatStep();
    const intervalId = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      variant="plain"
      iconSizePt={18}
      isDisabled={isDisabled}
      onPress={onStep}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...props}
    />
  );
}
