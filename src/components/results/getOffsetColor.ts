import { COLORS } from '../../ui/tokens';

/** A mean this close to zero is not worth correcting, so it gets no color. */
const NEUTRAL_OFFSET_MS = 5;

export function getOffsetColor(offsetMs: number, neutralOffsetMs = NEUTRAL_OFFSET_MS): string {
  if (Math.round(Math.abs(offsetMs)) <= neutralOffsetMs) return COLORS.textPrimary;
  return offsetMs < 0 ? COLORS.early : COLORS.late;
}
