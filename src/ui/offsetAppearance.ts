import { COLORS } from './tokens';

/** A mean this close to zero is not worth correcting, so it gets no color. */
const NEUTRAL_OFFSET_MS = 5;

/** Returns null for an offset that rounds to 0 ms. */
export function getOffsetWord(offsetMs: number): 'early' | 'late' | null {
  if (Math.abs(offsetMs) < 0.5) return null;
  return offsetMs < 0 ? 'early' : 'late';
}

export function getOffsetColor(offsetMs: number, neutralOffsetMs = NEUTRAL_OFFSET_MS): string {
  if (Math.round(Math.abs(offsetMs)) <= neutralOffsetMs) return COLORS.textPrimary;
  return offsetMs < 0 ? COLORS.early : COLORS.late;
}
