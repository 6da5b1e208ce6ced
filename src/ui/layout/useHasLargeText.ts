import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../tokens';

/** Returns true when the system text size calls for stacking what normally shares a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
