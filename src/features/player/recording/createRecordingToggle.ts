import type { RecordingController } from '../../../playback/recording/RecordingController';
import type { HostClock } from '../../../services/HostClock';
import { DoubleTapDetector } from '../DoubleTapDetector';
import { isRecordingActive } from './isRecordingActive';

/** Record and Stop share a position, so the returned function ignores a double tap's second tap. */
export function createRecordingToggle(
  recording: RecordingController,
  hostClock: HostClock,
): () => void {
  const doubleTapDetector = new DoubleTapDetector(hostClock);

  return () => {
    if (doubleTapDetector.isSecondTap()) return;
    doubleTapDetector.registerFirstTap();
    if (isRecordingActive(recording.store.getState())) recording.stopRecording();
    else recording.startRecording();
  };
}
