import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER_PT } from '../tokens';

/** Pads content that scrolls under the home indicator, so that its end stops above it. */
export function useScrollEndStyle(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + GUTTER_PT };
}
