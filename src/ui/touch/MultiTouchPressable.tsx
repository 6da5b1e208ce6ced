import { createContext, use, useRef, useState, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { ControlRegistryContext } from './ControlRegistry';

/** Controls under this context work while its function reports a finger on another view. */
export const MultiTouchContext = createContext<(() => boolean) | null>(null);

export interface PressTargetProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => void;
  style: (state: PressableStateCallbackType) => StyleProp<ViewStyle>;
}

const MAX_PRESS_DURATION_MS = 5000;

/**
 * React Native's Pressable misses a press while another finger is down: Android sends every finger
 * to the first finger's view, and on iOS the other finger's moves count as leaving the button.
 * Gesture-handler routes each finger separately, so a tap gesture handles exactly those presses.
 */
export function MultiTouchPressable({
  hasOtherTouch,
  onPress,
  style,
  ...props
}: PressTargetProps & { hasOtherTouch: () => boolean }): ReactNode {
  const controlRegistry = use(ControlRegistryContext);
  const isGesturePressRef = useRef(false);
  const [isGestureDown, setIsGestureDown] = useState(false);

  const tapGesture = useTapGesture({
    testID: props['aria-label'],
    disableReanimated: true,
    enabled: !props.disabled,
    maxDuration: MAX_PRESS_DURATION_MS,
    // By default an activating gesture cancels every View touch, which would end a hold on the pad.
    cancelsJSResponder: false,
    cancelsTouchesInView: false,
    onBegin: () => {
      isGesturePressRef.current = hasOtherTouch();
      setIsGestureDown(isGesturePressRef.current);
    },
    onActivate: () => {
      if (isGesturePressRef.current) onPress();
    },
    onFinalize: () => setIsGestureDown(false),
  });

  function pressUnlessHandled(): void {
    if (!isGesturePressRef.current) onPress();
    isGesturePressRef.current = false;
  }

  return (
    <GestureDetector gesture={tapGesture}>
      <Pressable
        {...props}
        ref={controlRegistry?.registerControl}
        onPress={pressUnlessHandled}
        style={(state) => style({ ...state, pressed: state.pressed || isGestureDown })}
      />
    </GestureDetector>
  );
}
