/** An upright phone, a small phone on its side, and anything larger. */
export type OverlayWidthClass = 'narrow' | 'medium' | 'wide';

const MIN_MEDIUM_WIDTH_PT = 540;
const MIN_WIDE_WIDTH_PT = 700;

export function getOverlayWidthClass(availableWidthPt: number): OverlayWidthClass {
  if (availableWidthPt >= MIN_WIDE_WIDTH_PT) return 'wide';
  return availableWidthPt >= MIN_MEDIUM_WIDTH_PT ? 'medium' : 'narrow';
}
