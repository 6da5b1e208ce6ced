import { useFocusEffect } from 'expo-router';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ComponentRef,
  type RefCallback,
} from 'react';
import { Dimensions, type View, type ViewProps } from 'react-native';

import type { GestureListener } from '../domain/gestureEvent';
import { GestureTracker } from '../playback/GestureTracker';
import { useServices } from '../state/useServices';

type PadView = ComponentRef<typeof View>;

function measureFrame(view: PadView | null, tracker: GestureTracker): void {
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
): ViewProps & { ref: RefCallback<PadView> } {
  const services = useServices();
  const [view, setView] = useState<PadView | null>(null);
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

  const touchHandlers = useMemo(
    () =>
      services.createTouchHandlers((touch) => {
        // Scrolling, a transition or an ancestor's layout moves the pad without a layout event.
        // `measure` reads the shadow tree and calls back synchronously.
        if (touch.phase === 'start') measureFrame(view, tracker);
        tracker.trackTouch(touch);
      }),
    [services, tracker, view],
  );

  return {
    ...touchHandlers,
    ref: setView,
    onLayout: ({ nativeEvent: { layout } }) => {
      tracker.updateFrame({ widthPt: layout.width, heightPt: layout.height });
      measureFrame(view, tracker);
    },
  };
}
