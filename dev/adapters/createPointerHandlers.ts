import type { PointerEvent, SyntheticEvent } from 'react';
import type { ViewProps } from 'react-native';

import type { TouchPoint } from '../../src/services/TouchInput';

/** Uses pointer events, because a mouse fires no touch events. */
export function createPointerHandlers(listener: (touch: TouchPoint) => void): ViewProps {
  const activeTouches = new Map<number, TouchPoint>();

  function emitTouch(phase: TouchPoint['phase'], event: PointerEvent): void {
    const { pointerId, pageX, pageY, timeStamp } = event;
    if (phase !== 'start' && !activeTouches.has(pointerId)) return;
    const touch = {
      touchId: pointerId,
      phase,
      pageXPt: pageX,
      pageYPt: pageY,
      hostTimeMs: timeStamp,
    };
    if (phase === 'end') activeTouches.delete(pointerId);
    else activeTouches.set(pointerId, touch);
    listener(touch);
  }

  /** A cancel event has no position, so this reports the last one. */
  function cancelTouch({ pointerId, timeStamp }: PointerEvent): void {
    const touch = activeTouches.get(pointerId);
    activeTouches.delete(pointerId);
    if (touch !== undefined) listener({ ...touch, phase: 'cancel', hostTimeMs: timeStamp });
  }

  const domProps = {
    // public/index.html disables browser panning and zooming on this attribute.
    dataSet: { touchSurface: true },
    onPointerDown: (event: PointerEvent): void => {
      event.currentTarget.setPointerCapture(event.pointerId);
      emitTouch('start', event);
    },
    onPointerMove: (event: PointerEvent): void => emitTouch('move', event),
    onPointerUp: (event: PointerEvent): void => emitTouch('end', event),
    onPointerCancel: cancelTouch,
    onLostPointerCapture: cancelTouch,
    // A long press would open the context menu and cancel the hold.
    onContextMenu: (event: SyntheticEvent): void => event.preventDefault(),
  };
  // react-native-web passes DOM events to these props, which React Native's types do not describe.
  return domProps as unknown as ViewProps;
}
