import type { ComponentType } from 'react';

import type { Unsubscribe } from '../domain/primitives/Emitter';

export type VideoLoadResult =
  { status: 'loaded'; frameRateHz: number | null } | { status: 'unreadable' };

/**
 * The player is paused after `playedToEnd`, even if a seek has started since it reached the end.
 */
export type VideoPlayerEvent = 'playedToEnd' | 'failed';

export interface VideoPlayer {
  /** Leaves the player paused at 0 ms. */
  load(uri: string): Promise<VideoLoadResult>;
  play(): void;
  pause(): void;
  /**
   * Starts an exact seek. No event reports its end: until then Android reports the target as its
   * position, and iOS can report the old position.
   */
  seek(videoTimeMs: number): void;
  /** Can be about 10 ms stale, and blocks the JS thread on Android. Not for touch handlers. */
  getPositionMs(): number;
  /** Keeps the pitch and never starts a paused player. Android applies it up to 500 ms late. */
  setPlaybackRate(playbackRate: number): void;
  /** `gain` is in [0, 1]. */
  setVolume(gain: number): void;
  /** Optimizes for frequent seeks. Suppresses Android playback while enabled. */
  setScrubbing(isScrubbing: boolean): void;
  subscribe(listener: (event: VideoPlayerEvent) => void): Unsubscribe;
  release(): void;
}

export interface VideoPlayerBinding {
  videoPlayer: VideoPlayer;
  /** Fills its parent with the player's picture and ignores touches. */
  VideoSurface: ComponentType;
}
