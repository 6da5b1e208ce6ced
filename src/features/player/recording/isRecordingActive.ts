import type { RecordingState } from '../../../playback/recording/RecordingState';

/** True from the countdown to the end of a recording, while the take's conditions are locked. */
export function isRecordingActive({ status }: RecordingState): boolean {
  return status === 'countdown' || status === 'recording';
}
