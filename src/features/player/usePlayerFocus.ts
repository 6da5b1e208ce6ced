import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { getActiveLoopRange } from '../../domain/practice/loop';
import type { PracticeSession } from '../../playback/PracticeSession';
import type { PracticeStore } from '../../state/practiceStore';
import { useServices } from '../../state/useServices';

/** Keeps the screen awake while the Player is in front, and stops practice when it is covered. */
export function usePlayerFocus(session: PracticeSession, practiceStore: PracticeStore): void {
  const services = useServices();
  const loopAtBlurRef = useRef(getActiveLoopRange(practiceStore.getState().video));

  useFocusEffect(
    useCallback(() => {
      const allowScreenSleep = services.keepScreenAwake();
      // The Review's "Loop it" sets a loop while the Player is covered.
      const loop = getActiveLoopRange(practiceStore.getState().video);
      if (loop !== null && !shallow(loop, loopAtBlurRef.current)) session.controller.seekToStart();

      return () => {
        loopAtBlurRef.current = getActiveLoopRange(practiceStore.getState().video);
        allowScreenSleep();
        session.stopPractice();
      };
    }, [practiceStore, services, session]),
  );
}
