import type { NativeTouchEvent, ViewProps } from 'react-native';

import type { HostClock } from '../services/HostClock';
import type { PagePoint, TouchPoint } from '../services/TouchInput';

/** A timestamp outside these bounds is taken to have another time base than the host clock. */
const MAX_TOUCH_AGE_MS = 1000;
const MAX_TOUCH_LEAD_MS = 20;

/** Uses `View` touch events, because gesture-handler's touches have no OS timestamp. */
export function createTouchHandlers(
  hostClock: HostClock,
  listener: (touch: TouchPoint) => void,
  isOnView: (point: PagePoint) => boolean,
): ViewProps {
  const activeTouches = new Map<number, TouchPoint>();

  function convertTouch(touch: NativeTouchEvent, phase: TouchPoint['phase']): TouchPoint {
    const nowMs = hostClock.getHostTimeMs();
    const ageMs = nowMs - touch.timestamp;
    const isPlausible = ageMs >= -MAX_TOUCH_LEAD_MS && ageMs <= MAX_TOUCH_AGE_MS;
    return {
      touchId: Number(touch.identifier),
      phase,
      // Android's locationX and locationY are unreliable with several fingers.
      pageXPt: touch.pageX,
      pageYPt: touch.pageY,
      hostTimeMs: isPlausible ? touch.timestamp : nowMs,
    };
  }

  function updateTouch(touch: TouchPoint): void {
    activeTouches.set(touch.touchId, touch);
    listener(touch);
  }

  return {
    onTouchStart: ({ nativeEvent }) => {
      for (const nativeTouch of nativeEvent.changedTouches) {
        // iOS includes fingers that landed on other views at the same moment.
        if (nativeTouch.target !== nativeEvent.target) continue;
        const touch = convertTouch(nativeTouch, 'start');
        // Android sends every finger to the first finger's view, wherever it lands.
        if (isOnView(touch)) updateTouch(touch);
      }
    },
    onTouchMove: ({ nativeEvent }) => {
      for (const nativeTouch of nativeEvent.changedTouches) {
        const previous = activeTouches.get(Number(nativeTouch.identifier));
        if (previous === undefined) continue;
        // Android lists every finger in each move, and repeats the event once per finger.
        const hasMoved =
          previous.pageXPt !== nativeTouch.pageX || previous.pageYPt !== nativeTouch.pageY;
        if (hasMoved) updateTouch(convertTouch(nativeTouch, 'move'));
      }
    },
    onTouchEnd: ({ nativeEvent }) => {
      for (const nativeTouch of nativeEvent.changedTouches) {
        const touch = convertTouch(nativeTouch, 'end');
        if (activeTouches.delete(touch.touchId)) listener(touch);
      }
    },
    // Ends every finger, listed or not, so that a system gesture leaves no hold running.
    onTouchCancel: () => {
      const hostTimeMs = hostClock.getHostTimeMs();
      activeTouches.forEach((touch) => listener({ ...touch, phase: 'cancel', hostTimeMs }));
      activeTouches.clear();
    },
  };
}
