export const NOTE_TYPES = ['tap', 'hold', 'flick'] as const;
export type NoteType = (typeof NOTE_TYPES)[number];

export const NOTE_SHAPES = ['circle', 'square', 'diamond', 'ring'] as const;
export type NoteShape = (typeof NOTE_SHAPES)[number];

export interface NoteStyle {
  type: NoteType;
  /** A built-in sound id or a CustomSound id. */
  soundRef: string;
  /** 0 to 100. */
  volume: number;
  /** `#RRGGBB`. */
  color: string;
  shape: NoteShape;
  sizePt: number;
  animMs: number;
}

export type NoteStyles = Record<NoteType, NoteStyle>;

export const MIN_NOTE_SIZE_PT = 20;
export const MAX_NOTE_SIZE_PT = 120;
export const MIN_NOTE_ANIM_MS = 50;
export const MAX_NOTE_ANIM_MS = 1000;

const COMMON_DEFAULTS = { volume: 80, sizePt: 64, animMs: 250 };

export const DEFAULT_NOTE_STYLES: NoteStyles = {
  tap: { ...COMMON_DEFAULTS, type: 'tap', soundRef: 'tap-tick', color: '#5CE1FF', shape: 'ring' },
  hold: {
    ...COMMON_DEFAULTS,
    type: 'hold',
    soundRef: 'hold-shimmer',
    color: '#5CF2A5',
    shape: 'circle',
  },
  flick: {
    ...COMMON_DEFAULTS,
    type: 'flick',
    soundRef: 'flick-whoosh',
    color: '#FF5C93',
    shape: 'diamond',
  },
};
