import type { NoteType } from './noteStyle';

/**
 * One step of one finger's gesture, live or replayed. A gesture emits `start`, any number of
 * `move`, at most one `recognize` (when it becomes a hold or a flick) and exactly one `end`.
 */
export interface GestureEvent {
  phase: 'start' | 'move' | 'recognize' | 'end';
  /** Unique for each gesture, unlike the OS's touch identifiers. */
  gestureId: number;
  /** `'tap'` until `recognize`; final at `end`. */
  type: NoteType;
  hostTimeMs: number;
  /** Current position as fractions of the pad, each in [0, 1]. */
  x: number;
  y: number;
  /** 0 points right and 90 points up. Null unless `type` is `'flick'`. */
  flickAngleDeg: number | null;
}

export type GestureListener = (event: GestureEvent) => void;
