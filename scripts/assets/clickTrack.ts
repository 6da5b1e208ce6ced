import { CLICK_INTERVAL_MS, CLICK_TRACK_DURATION_MS } from '../../src/domain/latency/calibration';
import { convertToSampleCount, mixSamples } from './audio/signal';
import { renderMetronomeClick } from './sounds/renderSound';

export const CLICK_TRACK_PATH = 'assets/videos/calibration-clicks.mp4';
export const CLICK_TIMES_MS = Array.from(
  { length: CLICK_TRACK_DURATION_MS / CLICK_INTERVAL_MS - 1 },
  (_, index) => (index + 1) * CLICK_INTERVAL_MS,
);

/** Uses the metronome's click, so that both calibration steps have the same perceived onset. */
export function renderClickTrack(): Float32Array {
  const track = new Float32Array(convertToSampleCount(CLICK_TRACK_DURATION_MS / 1000));
  const click = renderMetronomeClick();
  for (const timeMs of CLICK_TIMES_MS) mixSamples(track, click, timeMs / 1000, 1);
  return track;
}
