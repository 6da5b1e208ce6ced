import type { ReactNode } from 'react';

import { IconButton, type IconButtonProps } from './IconButton';

export interface IconToggleProps extends Omit<IconButtonProps, 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** An IconButton with the switch role, filled with the accent while it is on. */
export function IconToggle({ isOn, onChange, variant, ...props }: IconToggleProps): ReactNode {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'accent' : variant}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}
