import type { PlatformOSType } from 'react-native';

import { Emitter, type Unsubscribe } from '../../domain/primitives/Emitter';
import type { VideoLoadResult, VideoPlayer, VideoPlayerEvent } from '../../services/VideoPlayer';
import { loadSource, type SourceLoad } from './loadSource';
import type { NativeVideoPlayer } from './NativeVideoPlayer';

/** Gives expo-video's player the same behavior on iOS and Android. */
export class ExpoVideoPlayer implements VideoPlayer {
  private readonly events = new Emitter<VideoPlayerEvent>();
  private readonly subscriptions: { remove(): void }[];
  /** Null after `release`, when every native call would throw. */
  private player: NativeVideoPlayer | null;
  private sourceLoad: SourceLoad | null = null;
  /** The native `playing` property is false during each Android seek. */
  private isPlaybackRequested = false;
  private playbackRate = 1;
  private isScrubbing = false;
  private scrubTargetMs: number | null = null;

  constructor(
    player: NativeVideoPlayer,
    private readonly platform: PlatformOSType,
  ) {
    this.player = player;
    // The Android default is false.
    player.preservesPitch = true;
    // The audio library holds the audio focus. A second request would interrupt it.
    player.audioMixingMode = 'mixWithOthers';
    // By default an AirPlay route takes the picture off the screen, and so from under the pad.
    player.allowsExternalPlayback = false;
    this.subscriptions = [
      player.addListener('playToEnd', () => {
        // iOS pauses at the end. Android would resume on the next seek.
        this.pause();
        this.events.emit('playedToEnd');
      }),
      player.addListener('playingChange', ({ isPlaying }) => {
        // Each Android player has a media session, through which a headset button starts it.
        if (isPlaying && !this.isPlaybackRequested) this.pause();
      }),
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error' && this.sourceLoad === null) this.events.emit('failed');
      }),
    ];
  }

  async load(uri: string): Promise<VideoLoadResult> {
    if (this.player === null) return { status: 'unreadable' };
    this.pause();
    this.sourceLoad?.cancel();
    const sourceLoad = loadSource(this.player, uri);
    this.sourceLoad = sourceLoad;
    const videoTrack = await sourceLoad.videoTrack;
    if (this.sourceLoad === sourceLoad) this.sourceLoad = null;
    if (videoTrack === null) return { status: 'unreadable' };
    const frameRateHz = videoTrack.frameRate ?? 0;
    return { status: 'loaded', frameRateHz: frameRateHz > 0 ? frameRateHz : null };
  }

  play(): void {
    this.isPlaybackRequested = true;
    this.applyPlaybackRate();
    this.player?.play();
  }

  pause(): void {
    this.isPlaybackRequested = false;
    this.player?.pause();
  }

  seek(videoTimeMs: number): void {
    this.scrubTargetMs = this.isScrubbing ? videoTimeMs : null;
    if (this.player !== null) this.player.currentTime = videoTimeMs / 1000;
  }

  getPositionMs(): number {
    return (this.player?.currentTime ?? 0) * 1000;
  }

  setPlaybackRate(playbackRate: number): void {
    this.playbackRate = playbackRate;
    this.applyPlaybackRate();
  }

  setVolume(gain: number): void {
    if (this.player !== null) this.player.volume = gain;
  }

  setScrubbing(isScrubbing: boolean): void {
    if (this.player === null) return;
    this.isScrubbing = isScrubbing;
    this.player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    // iOS drops a scrubbing seek that equals the last one, even one from an earlier drag.
    if (!isScrubbing && this.scrubTargetMs !== null) this.seek(this.scrubTargetMs);
  }

  subscribe(listener: (event: VideoPlayerEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  release(): void {
    if (this.player === null) return;
    this.sourceLoad?.cancel();
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.player.release();
    this.player = null;
  }

  private applyPlaybackRate(): void {
    // Assigning playbackRate resumes a paused iOS player, even with an unchanged value.
    if (this.platform === 'ios' && !this.isPlaybackRequested) return;
    if (this.player !== null) this.player.playbackRate = this.playbackRate;
  }
}
