import { useEffect, type ReactNode } from 'react';

import type { PlaybackController } from '../../playback/PlaybackController';
import {
  HorizontalDragDetector,
  type HorizontalDragDetectorProps,
} from '../../ui/touch/HorizontalDragDetector';

interface ScrubDetectorProps extends Omit<HorizontalDragDetectorProps, 'onDragStart'> {
  controller: PlaybackController;
}

/** Keeps `controller` in scrubbing mode during a horizontal drag on its child. */
export function ScrubDetector({ controller, onDragEnd, ...props }: ScrubDetectorProps): ReactNode {
  // A rotation during a drag unmounts the detector before the drag ends.
  useEffect(() => () => controller.setScrubbing(false), [controller]);

  function endDrag(xPt: number, yPt: number): void {
    // First, because a player in scrubbing mode could drop a seek that `onDragEnd` requests.
    controller.setScrubbing(false);
    onDragEnd?.(xPt, yPt);
  }

  return (
    <HorizontalDragDetector
      {...props}
      onDragStart={() => controller.setScrubbing(true)}
      onDragEnd={endDrag}
    />
  );
}
