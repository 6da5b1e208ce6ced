import {
  setLoopEnabled,
  setLoopPoint,
  type LoopChange,
  type LoopError,
  type LoopPointName,
} from '../../../domain/practice/loop';
import { useShowNotice } from '../../../state/useNotice';
import { useServices } from '../../../state/useServices';
import { usePlayer } from '../usePlayer';

interface LoopActions {
  setPoint: (pointName: LoopPointName, timeS: number) => void;
  setPointAtPlayhead: (pointName: LoopPointName) => void;
  setEnabled: (loopEnabled: boolean) => void;
}

const ERROR_MESSAGES: Record<LoopError, string> = {
  tooShort: 'A loop needs at least 1 second between A and B.',
  missingPoint: 'Set A and B first, then turn the loop on.',
  outsideVideo: 'A and B must be inside the video.',
};

export function useLoopActions(): LoopActions {
  const services = useServices();
  const showNotice = useShowNotice();
  const { session, practiceStore } = usePlayer();

  function applyChange(change: LoopChange): void {
    if (change.status === 'accepted') {
      practiceStore.getState().actions.updateVideo(change.loop);
      return;
    }
    services.playHaptic('error');
    showNotice({ type: 'error', message: ERROR_MESSAGES[change.error] });
  }

  function setPoint(pointName: LoopPointName, timeS: number): void {
    const { video } = practiceStore.getState();
    applyChange(setLoopPoint(video, pointName, timeS, video.durationMs));
  }

  return {
    setPoint,
    setPointAtPlayhead: (pointName) =>
      setPoint(pointName, Math.floor(Math.round(session.controller.getVideoTimeMs()) / 1000)),
    setEnabled: (loopEnabled) =>
      applyChange(setLoopEnabled(practiceStore.getState().video, loopEnabled)),
  };
}
