import { useAudioAnalysisQuery, useTakeListQuery } from '../../../state/queries';
import { usePractice } from '../usePlayer';

/**
 * Keeps the waveform and the take count cached while their controls are unmounted for playback.
 * Otherwise each pause would read both again, and draw the controls without them at first.
 */
export function QueryRetainer(): null {
  const videoId = usePractice(({ video }) => video.id);
  useAudioAnalysisQuery(videoId);
  useTakeListQuery(videoId);
  return null;
}
