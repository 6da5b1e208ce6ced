import { useImperativeHandle, type Ref } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { GestureEvent } from '../../domain/pad/gestureEvent';
import type { NoteStyle } from '../../domain/pad/noteStyle';

/** Keeps a hold's repeating outline below three flashes per second. */
const MIN_PULSE_PERIOD_MS = 400;

type Placement = Pick<GestureEvent, 'x' | 'y' | 'flickAngleDeg'>;

export interface NoteEffectHandle {
  start(placement: Placement): void;
  /** Only a hold follows its finger. */
  moveTo(placement: Placement): void;
  release(): void;
  hide(): void;
}

interface NoteEffectAnimation {
  placement: SharedValue<Placement>;
  /** 0 is fully visible and 1 is finished. */
  fadeProgress: SharedValue<number>;
  /** Repeats from 0 to 1 during a hold. */
  pulseProgress: SharedValue<number>;
  isPressed: SharedValue<boolean>;
}

/** Under reduced motion the default would skip to the end, where an effect is invisible. */
function animateToEnd(durationMs: number): number {
  return withTiming(1, {
    duration: durationMs,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  });
}

/** Returns the shared values of one effect, and lets `ref` drive them without a render. */
export function useNoteEffectAnimation(
  ref: Ref<NoteEffectHandle>,
  { type, animMs }: NoteStyle,
): NoteEffectAnimation {
  const placement = useSharedValue<Placement>({ x: 0, y: 0, flickAngleDeg: null });
  const fadeProgress = useSharedValue(1);
  const pulseProgress = useSharedValue(0);
  const isPressed = useSharedValue(false);

  useImperativeHandle(ref, () => ({
    // A shared value freezes the object that it receives, so it gets a copy.
    start({ x, y, flickAngleDeg }) {
      placement.set({ x, y, flickAngleDeg });
      isPressed.set(type === 'tap');
      fadeProgress.set(0);
      if (type === 'hold') {
        pulseProgress.set(withRepeat(animateToEnd(Math.max(animMs, MIN_PULSE_PERIOD_MS)), -1));
      } else {
        fadeProgress.set(animateToEnd(animMs));
      }
    },
    moveTo({ x, y }) {
      if (type === 'hold') placement.set({ x, y, flickAngleDeg: null });
    },
    release() {
      isPressed.set(false);
      if (type !== 'hold') return;
      pulseProgress.set(0);
      fadeProgress.set(animateToEnd(animMs));
    },
    hide() {
      isPressed.set(false);
      pulseProgress.set(0);
      fadeProgress.set(1);
    },
  }));

  return { placement, fadeProgress, pulseProgress, isPressed };
}
