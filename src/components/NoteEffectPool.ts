import type { GestureEvent } from '../domain/gestureEvent';
import type { NoteStyles, NoteType } from '../domain/noteStyle';
import { NoteEffectAnimation } from './NoteEffectAnimation';

const FINGER_COUNT = 10;
/** Covers 16 taps per second at the longest animation duration. */
const TAP_EFFECT_COUNT = 16;

interface ActiveEffect {
  type: NoteType;
  animation: NoteEffectAnimation;
}

function createAnimations(length: number): NoteEffectAnimation[] {
  return Array.from({ length }, () => new NoteEffectAnimation());
}

/** Assigns gestures to a fixed set of animations, reusing the oldest whose finger has lifted. */
export class NoteEffectPool {
  readonly animations: Record<NoteType, readonly NoteEffectAnimation[]> = {
    tap: createAnimations(TAP_EFFECT_COUNT),
    hold: createAnimations(FINGER_COUNT),
    flick: createAnimations(FINGER_COUNT),
  };
  private readonly nextIndexes: Record<NoteType, number> = { tap: 0, hold: 0, flick: 0 };
  private readonly effectsByGestureId = new Map<number, ActiveEffect>();

  showGesture(event: GestureEvent, noteStyles: NoteStyles): void {
    const { phase, gestureId, type } = event;
    const effect = this.effectsByGestureId.get(gestureId);
    if (phase === 'start' || phase === 'recognize') {
      effect?.animation.hide();
      const animation = this.acquireAnimation(type);
      animation.start(event, noteStyles[type].animMs);
      this.effectsByGestureId.set(gestureId, { type, animation });
      return;
    }
    if (effect === undefined) return;
    if (phase === 'move') {
      if (effect.type === 'hold') effect.animation.moveTo(event);
      return;
    }
    effect.animation.release();
    if (effect.type === 'hold') effect.animation.fadeOut(noteStyles.hold.animMs);
    this.effectsByGestureId.delete(gestureId);
  }

  clear(): void {
    this.effectsByGestureId.clear();
    for (const animation of Object.values(this.animations).flat()) animation.hide();
  }

  private acquireAnimation(type: NoteType): NoteEffectAnimation {
    const animations = this.animations[type];
    const nextIndex = this.nextIndexes[type];
    const oldestFirst = [...animations.slice(nextIndex), ...animations.slice(0, nextIndex)];
    const activeAnimations = [...this.effectsByGestureId.values()].map(
      (effect) => effect.animation,
    );
    const animation =
      oldestFirst.find((candidate) => !activeAnimations.includes(candidate)) ?? oldestFirst[0];
    this.nextIndexes[type] = animations.indexOf(animation) + 1;
    return animation;
  }
}
