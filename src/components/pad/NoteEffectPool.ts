import { createRef, type RefObject } from 'react';

import type { GestureEvent } from '../../domain/pad/gestureEvent';
import type { NoteType } from '../../domain/pad/noteStyle';
import type { NoteEffectHandle } from './useNoteEffectAnimation';

const FINGER_COUNT = 10;
/** Covers 16 taps per second at the longest animation duration. */
const TAP_EFFECT_COUNT = 16;

type EffectRef = RefObject<NoteEffectHandle | null>;

function createEffectRefs(length: number): EffectRef[] {
  return Array.from({ length }, () => createRef());
}

/** Assigns gestures to a fixed set of effects, reusing the oldest whose finger has lifted. */
export class NoteEffectPool {
  readonly effectRefs: Record<NoteType, readonly EffectRef[]> = {
    tap: createEffectRefs(TAP_EFFECT_COUNT),
    hold: createEffectRefs(FINGER_COUNT),
    flick: createEffectRefs(FINGER_COUNT),
  };
  private readonly nextIndexes: Record<NoteType, number> = { tap: 0, hold: 0, flick: 0 };
  private readonly refsByGestureId = new Map<number, EffectRef>();

  readonly showGesture = (event: GestureEvent): void => {
    const effect = this.refsByGestureId.get(event.gestureId)?.current;
    if (event.phase === 'move') {
      effect?.moveTo(event);
    } else if (event.phase === 'end') {
      effect?.release();
      this.refsByGestureId.delete(event.gestureId);
    } else {
      const nextRef = this.acquireEffect(event.type);
      effect?.hide();
      nextRef.current?.start(event);
      this.refsByGestureId.set(event.gestureId, nextRef);
    }
  };

  private acquireEffect(type: NoteType): EffectRef {
    const refs = this.effectRefs[type];
    const nextIndex = this.nextIndexes[type];
    const oldestFirst = [...refs.slice(nextIndex), ...refs.slice(0, nextIndex)];
    const activeRefs = new Set(this.refsByGestureId.values());
    const effectRef = oldestFirst.find((candidate) => !activeRefs.has(candidate)) ?? oldestFirst[0];
    this.nextIndexes[type] = refs.indexOf(effectRef) + 1;
    return effectRef;
  }
}
