import type { ScaledSize } from 'react-native';

/** For a tablet, a phone on its side, an upright phone, and a window with room for little else. */
type GuideLayout = 'cards' | 'twoColumns' | 'oneColumn' | 'stepsOnly';

/** The window that each layout needs at normal text size, in order of preference. */
const MIN_WINDOW_SIZES = [
  { layout: 'cards', widthPt: 700, heightPt: 600 },
  { layout: 'oneColumn', widthPt: 0, heightPt: 640 },
  { layout: 'twoColumns', widthPt: 640, heightPt: 350 },
] as const;

export function getGuideLayout({ width, height, fontScale }: ScaledSize): GuideLayout {
  const fittingSize = MIN_WINDOW_SIZES.find(
    ({ widthPt, heightPt }) => width >= widthPt * fontScale && height >= heightPt * fontScale,
  );
  return fittingSize?.layout ?? 'stepsOnly';
}
