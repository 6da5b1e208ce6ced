import type { ViewProps } from 'react-native';

export interface TouchPoint {
  /** Identifies a finger while it is down. The OS reuses it afterwards. */
  touchId: number;
  phase: 'start' | 'move' | 'end' | 'cancel';
  pageXPt: number;
  pageYPt: number;
  /** The OS timestamp of the touch, not the time of its delivery. */
  hostTimeMs: number;
}

/** Returns props for a `View`. They report only the fingers that began on that view. */
export type CreateTouchHandlers = (listener: (touch: TouchPoint) => void) => ViewProps;
