import { SAMPLE_SONG_NOTES } from '../../../scripts/assets/sampleSong/chart';
import type { TimedTap } from './PadDriver';

/** Returns a tap `offsetVideoMs` after each of the sample song's notes in [startMs, endMs). */
export function listSampleSongTaps(startMs: number, endMs: number, offsetVideoMs = 0): TimedTap[] {
  return SAMPLE_SONG_NOTES.filter(
    ({ videoTimeMs }) => videoTimeMs >= startMs && videoTimeMs < endMs,
  ).map(({ videoTimeMs, x, y }) => ({ videoTimeMs: videoTimeMs + offsetVideoMs, x, y }));
}
