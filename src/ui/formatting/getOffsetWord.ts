/** Returns null for an offset that rounds to 0 ms. */
export function getOffsetWord(offsetMs: number): 'early' | 'late' | null {
  if (Math.abs(offsetMs) < 0.5) return null;
  return offsetMs < 0 ? 'early' : 'late';
}
