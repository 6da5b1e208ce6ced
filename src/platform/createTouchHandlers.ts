import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { HostClock } from '../services/HostClock';
import type { TouchPoint } from '../services/TouchInput';

/** A timestamp outside these bounds is taken to be on another time base than the host clock. */
const MAX_TOUCH_AGE_MS = 1000;
const MAX_TOUCH_LEAD_MS = 20;

function getTouchHostTimeMs(timestampMs: number, nowMs: number): number {
  const ageMs = nowMs - timestampMs;
  return ageMs >= -MAX_TOUCH_LEAD_MS && ageMs <= MAX_TOUCH_AGE_MS ? timestampMs : nowMs;
}

/** Uses `View` touch events, because gesture-handler's touches have no OS timestamp. */
export function createTouchHandlers(
  hostClock: HostClock,
  listener: (touch: TouchPoint) => void,
): ViewProps {
  const activeTouches = new Map<number, TouchPoint>();

  function emitTouches(phase: TouchPoint['phase'], event: GestureResponderEvent): void {
    const nowMs = hostClock.getHostTimeMs();
    const { nativeEvent } = event;
    for (const { identifier, pageX, pageY, timestamp, target } of nativeEvent.changedTouches) {
      const touchId = Number(identifier);
      const previous = activeTouches.get(touchId);
      if (phase === 'start' ? target !== nativeEvent.target : previous === undefined) continue;
      if (phase === 'move' && previous?.pageXPt === pageX && previous.pageYPt === pageY) continue;
      const hostTimeMs = getTouchHostTimeMs(timestamp, nowMs);
      const touch = { touchId, phase, pageXPt: pageX, pageYPt: pageY, hostTimeMs };
      if (phase === 'start' || phase === 'move') activeTouches.set(touchId, touch);
      else activeTouches.delete(touchId);
      listener(touch);
    }
  }

  return {
    onTouchStart: (event) => emitTouches('start', event),
    onTouchMove: (event) => emitTouches('move', event),
    onTouchEnd: (event) => emitTouches('end', event),
    onTouchCancel: () => {
      const hostTimeMs = hostClock.getHostTimeMs();
      activeTouches.forEach((touch) => listener({ ...touch, phase: 'cancel', hostTimeMs }));
      activeTouches.clear();
    },
  };
}
