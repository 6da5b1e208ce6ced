import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width in points, 0 until measured, and the `onLayout` handler that tracks it. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [widthPt, setWidthPt] = useState(0);
  return [widthPt, (event) => setWidthPt(event.nativeEvent.layout.width)];
}
