import { useEffect, useState } from 'react';

import { useServices } from '../../../state/useServices';
import { useGoBack } from '../../../ui/useGoBack';
import { DoubleTapDetector } from '../DoubleTapDetector';
import { usePlayer } from '../usePlayer';

/** Back appears where Pause was, so the returned function ignores a press just after a pause. */
export function useGuardedGoBack(): () => void {
  const { hostClock } = useServices();
  const { store } = usePlayer().session.controller;
  const goBack = useGoBack();
  const [doubleTapDetector] = useState(() => new DoubleTapDetector(hostClock));

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (previousState.isPlaying && !state.isPlaying) doubleTapDetector.registerFirstTap();
      }),
    [doubleTapDetector, store],
  );

  return () => {
    if (!doubleTapDetector.isSecondTap()) goBack();
  };
}
