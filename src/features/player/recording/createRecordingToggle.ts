import type { RecordingController } from '../../../playback/recording/RecordingController';
import type { HostClock } from '../../../services/HostClock';
import { isRecordingActive } from './isRecordingActive';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Record and Stop share a position, so the returned function ignores a double tap's second tap. */
export function createRecordingToggle(
  recording: RecordingController,
  hostClock: HostClock,
): () => void {
  let lastToggleHostTimeMs = -Infinity;

  return () => {
    const hostTimeMs = hostClock.getHostTimeMs();
    if (hostTimeMs - lastToggleHostTimeMs < DOUBLE_TAP_INTERVAL_MS) return;
    lastToggleHostTimeMs = hostTimeMs;
    if (isRecordingActive(recording.store.getState())) recording.stopRecording();
    else recording.startRecording();
  };
}
