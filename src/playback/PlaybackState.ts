import { NORMAL_SPEED_PCT } from '../domain/practice/speed';

/** Changes on commands only, never with the playhead. */
export interface PlaybackState {
  status: 'loading' | 'ready' | 'failed';
  /** What the user asked for. It stays true through seeks, stalls and scrubbing. */
  isPlaying: boolean;
  speedPct: number;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  status: 'loading',
  isPlaying: false,
  speedPct: NORMAL_SPEED_PCT,
};

/**
 * - `'looped'`: playback reached B, and the seek back has started.
 * - `'ended'`: playback paused at the stop time or at the end of the video.
 * - `'interrupted'`: the app left the foreground, lost the audio, or the player stopped by itself.
 *   It is emitted while paused too.
 */
export type PlaybackEvent = 'looped' | 'ended' | 'interrupted';
