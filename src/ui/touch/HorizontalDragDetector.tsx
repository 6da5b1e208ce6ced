import type { ReactElement, ReactNode } from 'react';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

export interface HorizontalDragDetectorProps {
  onDragStart?: () => void;
  /** The position is measured from the child's top left corner and can lie outside the child. */
  onDrag: (xPt: number, yPt: number) => void;
  onDragEnd?: (xPt: number, yPt: number) => void;
  children: ReactElement;
}

const ACTIVATION_DISTANCE_PT = 4;
const SCROLL_DISTANCE_PT = 12;

/** Reports a horizontal drag, or a tap as a drag of no length. Vertical drags scroll the parent. */
export function HorizontalDragDetector({
  onDragStart,
  onDrag,
  onDragEnd,
  children,
}: HorizontalDragDetectorProps): ReactNode {
  function startDrag({ x, y }: { x: number; y: number }): void {
    onDragStart?.();
    onDrag(x, y);
  }

  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE_PT, ACTIVATION_DISTANCE_PT],
    failOffsetY: [-SCROLL_DISTANCE_PT, SCROLL_DISTANCE_PT],
    onActivate: startDrag,
    onUpdate: ({ x, y }) => onDrag(x, y),
    onDeactivate: ({ x, y }) => onDragEnd?.(x, y),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: SCROLL_DISTANCE_PT,
    onActivate: startDrag,
    onDeactivate: ({ x, y }) => onDragEnd?.(x, y),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
