import type { NoteType } from '../domain/pad/noteStyle';

export const NOTE_TYPE_LABELS: Record<NoteType, string> = {
  tap: 'Tap',
  hold: 'Hold',
  flick: 'Flick',
};
