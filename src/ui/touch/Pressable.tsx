import { use, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { HapticType } from '../../services/Services';
import { useServices } from '../../state/useServices';
import { MIN_TOUCH_TARGET_PT } from '../tokens';
import {
  MultiTouchContext,
  MultiTouchPressable,
  type PressTargetProps,
} from './MultiTouchPressable';

export interface PressableProps extends Omit<
  NativePressableProps,
  'children' | 'disabled' | 'onPress' | 'style'
> {
  onPress?: () => void;
  isDisabled?: boolean;
  haptic?: HapticType;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a 44 pt target with haptics and pressed and disabled states. */
export function Pressable({
  onPress,
  isDisabled = false,
  haptic = 'selection',
  style,
  ...props
}: PressableProps): ReactNode {
  const services = useServices();
  const hasOtherTouch = use(MultiTouchContext);

  function pressWithHaptic(): void {
    if (onPress === undefined) return;
    services.playHaptic(haptic);
    onPress();
  }

  const targetProps: PressTargetProps = {
    role: 'button',
    disabled: isDisabled,
    onPress: pressWithHaptic,
    style: ({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ],
    ...props,
  };

  if (hasOtherTouch === null) return <NativePressable {...targetProps} />;
  return <MultiTouchPressable {...targetProps} hasOtherTouch={hasOtherTouch} />;
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET_PT, minHeight: MIN_TOUCH_TARGET_PT },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
