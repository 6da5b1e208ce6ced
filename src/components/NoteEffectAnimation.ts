import { Easing, makeMutable, ReduceMotion, withRepeat, withTiming } from 'react-native-reanimated';

import type { GestureEvent } from '../domain/gestureEvent';

/** Keeps a hold's repeating outline below three flashes per second. */
const MIN_PULSE_PERIOD_MS = 400;

type Placement = Pick<GestureEvent, 'x' | 'y' | 'flickAngleDeg'>;

/** Under reduced motion the default would skip to the end, where an effect is invisible. */
function animateToEnd(duration: number): number {
  return withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });
}

/** The shared values that drive one pooled NoteEffect view. */
export class NoteEffectAnimation {
  readonly placement = makeMutable<Placement>({ x: 0, y: 0, flickAngleDeg: null });
  /** 0 is fully visible and 1 is finished. */
  readonly fadeProgress = makeMutable(1);
  /** Repeats from 0 to 1 during a hold. */
  readonly pulseProgress = makeMutable(0);
  readonly isPressed = makeMutable(false);

  start(event: GestureEvent, animMs: number): void {
    this.moveTo(event);
    this.isPressed.set(event.type !== 'flick');
    this.fadeProgress.set(0);
    if (event.type !== 'hold') {
      this.fadeOut(animMs);
      return;
    }
    this.pulseProgress.set(0);
    this.pulseProgress.set(withRepeat(animateToEnd(Math.max(animMs, MIN_PULSE_PERIOD_MS)), -1));
  }

  moveTo({ x, y, flickAngleDeg }: Placement): void {
    this.placement.set({ x, y, flickAngleDeg });
  }

  release(): void {
    this.isPressed.set(false);
    this.pulseProgress.set(0);
  }

  fadeOut(animMs: number): void {
    this.fadeProgress.set(animateToEnd(animMs));
  }

  hide(): void {
    this.release();
    this.fadeProgress.set(1);
  }
}
