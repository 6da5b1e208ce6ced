import { useFocusEffect } from 'expo-router';
import {
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type RefCallback,
} from 'react';
import { Dimensions, type HostInstance, type ViewProps } from 'react-native';

import type { GestureListener } from '../../domain/pad/gestureEvent';
import { GestureTracker } from '../../playback/GestureTracker';
import type { PagePoint, TouchPoint } from '../../services/TouchInput';
import { useServices } from '../../state/useServices';
import { ControlRegistryContext } from '../../ui/touch/ControlRegistry';
import { isPointOnView } from '../../ui/touch/isPointOnView';

function measureFrame(view: HostInstance | null, tracker: GestureTracker): void {
  view?.measure((_x, _y, widthPt, heightPt, pageXPt, pageYPt) =>
    tracker.updateFrame({ pageXPt, pageYPt, widthPt, heightPt }),
  );
}

/**
 * Returns the props that make a `View` report its gestures. Every gesture gets its `end`, also
 * when the screen loses focus or unmounts, the app becomes inactive or audio is interrupted.
 */
export function usePadGestures(
  onGesture: GestureListener,
): ViewProps & { ref: RefCallback<HostInstance> } {
  const services = useServices();
  const controlRegistry = use(ControlRegistryContext);
  const [view, setView] = useState<HostInstance | null>(null);
  const [tracker] = useState(() => {
    const { width: widthPt, height: heightPt } = Dimensions.get('window');
    return new GestureTracker(services.hostClock, { pageXPt: 0, pageYPt: 0, widthPt, heightPt });
  });

  const reportGesture = useEffectEvent(onGesture);
  useEffect(() => {
    const unsubscribes = [
      tracker.subscribe((event) => reportGesture(event)),
      services.audioDevice.subscribeToInterruption(() => tracker.endAllGestures()),
      services.subscribeToAppState((isActive) => {
        if (!isActive) tracker.endAllGestures();
      }),
    ];
    return () => {
      tracker.endAllGestures();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }, [services, tracker]);
  useFocusEffect(useCallback(() => () => tracker.endAllGestures(), [tracker]));

  const touchHandlers = useMemo(() => {
    function trackTouch(touch: TouchPoint): void {
      // Scrolling, a transition or an ancestor's layout moves the pad without a layout event.
      if (touch.phase === 'start') measureFrame(view, tracker);
      tracker.trackTouch(touch);
    }

    function isOnPad(point: PagePoint): boolean {
      return isPointOnView(point, view) !== false && !controlRegistry?.hasControlAt(point);
    }

    return services.createTouchHandlers(trackTouch, isOnPad);
  }, [controlRegistry, services, tracker, view]);

  return {
    ...touchHandlers,
    ref: setView,
    onLayout: ({ nativeEvent: { layout } }) => {
      tracker.updateFrame({ widthPt: layout.width, heightPt: layout.height });
      measureFrame(view, tracker);
    },
  };
}
