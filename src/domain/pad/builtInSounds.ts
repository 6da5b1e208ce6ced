import type { NoteType } from './noteStyle';

/** Each sound is the file `assets/sounds/<id>.wav`. */
export const BUILT_IN_SOUNDS = [
  { id: 'tap-tick', type: 'tap', name: 'Tick', durationMs: 60 },
  { id: 'tap-wood', type: 'tap', name: 'Wood block', durationMs: 80 },
  { id: 'tap-drum', type: 'tap', name: 'Drum', durationMs: 120 },
  { id: 'tap-glass', type: 'tap', name: 'Glass', durationMs: 150 },
  { id: 'hold-shimmer', type: 'hold', name: 'Shimmer', durationMs: 500 },
  { id: 'hold-hum', type: 'hold', name: 'Hum', durationMs: 500 },
  { id: 'hold-pulse', type: 'hold', name: 'Pulse', durationMs: 500 },
  { id: 'hold-breeze', type: 'hold', name: 'Breeze', durationMs: 500 },
  { id: 'flick-whoosh', type: 'flick', name: 'Whoosh', durationMs: 180 },
  { id: 'flick-slash', type: 'flick', name: 'Slash', durationMs: 120 },
  { id: 'flick-clap', type: 'flick', name: 'Clap', durationMs: 90 },
  { id: 'flick-tambourine', type: 'flick', name: 'Tambourine', durationMs: 210 },
] as const satisfies readonly { id: string; type: NoteType; name: string; durationMs: number }[];

export type BuiltInSoundId = (typeof BUILT_IN_SOUNDS)[number]['id'];
