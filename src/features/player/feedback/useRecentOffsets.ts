import { useEffect, useState } from 'react';

import type { Unsubscribe } from '../../../domain/primitives/Emitter';
import type { LiveOffset } from '../../../playback/feedback/LiveOffsetMeter';

export type SubscribeToOffsets = (listener: (offset: LiveOffset) => void) => Unsubscribe;

export interface RecentOffset extends LiveOffset {
  /** Repeats every `maxCount` offsets, so as a key it reuses a fixed set of views. */
  slotIndex: number;
}

/** Returns the latest offsets, oldest first. Each tap re-renders the caller, so call it in a leaf. */
export function useRecentOffsets(
  subscribe: SubscribeToOffsets,
  maxCount: number,
  initialOffsets: readonly LiveOffset[] = [],
): RecentOffset[] {
  const [offsets, setOffsets] = useState(() =>
    initialOffsets.slice(-maxCount).map((offset, slotIndex) => ({ ...offset, slotIndex })),
  );

  useEffect(
    () =>
      subscribe((offset) =>
        setOffsets((previous) => {
          const slotIndex = previous.length < maxCount ? previous.length : previous[0].slotIndex;
          return [...previous, { ...offset, slotIndex }].slice(-maxCount);
        }),
      ),
    [subscribe, maxCount],
  );

  return offsets;
}
