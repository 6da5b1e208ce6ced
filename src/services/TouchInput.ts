import type { ViewProps } from 'react-native';

export interface PagePoint {
  pageXPt: number;
  pageYPt: number;
}

export interface TouchPoint extends PagePoint {
  /** Identifies a finger while it is down. The OS reuses it afterwards. */
  touchId: number;
  phase: 'start' | 'move' | 'end' | 'cancel';
  /** The OS timestamp of the touch, not the time of its delivery. */
  hostTimeMs: number;
}

/**
 * Returns props for a `View`. They report only the fingers that began on that view, which
 * `isOnView` decides where the OS does not.
 */
export type CreateTouchHandlers = (
  listener: (touch: TouchPoint) => void,
  isOnView: (point: PagePoint) => boolean,
) => ViewProps;
