/** An upright phone, a small phone on its side, a larger one, and a tablet on its side. */
export type OverlayWidthClass = 'narrow' | 'medium' | 'wide' | 'extraWide';

const MIN_MEDIUM_WIDTH_PT = 540;
const MIN_WIDE_WIDTH_PT = 700;
const MIN_EXTRA_WIDE_WIDTH_PT = 980;

export function getOverlayWidthClass(availableWidthPt: number): OverlayWidthClass {
  if (availableWidthPt >= MIN_EXTRA_WIDE_WIDTH_PT) return 'extraWide';
  if (availableWidthPt >= MIN_WIDE_WIDTH_PT) return 'wide';
  return availableWidthPt >= MIN_MEDIUM_WIDTH_PT ? 'medium' : 'narrow';
}
