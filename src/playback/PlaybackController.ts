import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { clampSpeedPct, convertToPlaybackRate } from '../domain/practice/speed';
import { clamp } from '../domain/primitives/clamp';
import { Emitter, type Unsubscribe } from '../domain/primitives/Emitter';
import type { TimeRange } from '../domain/primitives/timeRange';
import type { Services } from '../services/Services';
import type { VideoPlayer, VideoPlayerEvent } from '../services/VideoPlayer';
import { ClockSampler } from './clocks/ClockSampler';
import { VideoClock } from './clocks/VideoClock';
import { INITIAL_PLAYBACK_STATE, type PlaybackEvent, type PlaybackState } from './PlaybackState';
import type { ReadonlyStore } from './ReadonlyStore';

const DEFAULT_FRAME_RATE_HZ = 60;
/** A player can stop this far short of an end time. */
const END_TOLERANCE_MS = 50;
/** Half of the shortest loop. Further from the end than this, `'playedToEnd'` is stale. */
const END_EVENT_TOLERANCE_MS = 500;

export interface PlaybackControllerOptions {
  services: Pick<Services, 'hostClock' | 'audioDevice' | 'subscribeToAppState'>;
  /** Released by `dispose`. */
  videoPlayer: VideoPlayer;
  onAudioError: (error: unknown) => void;
}

/** Controls one video player. It pauses on an interruption, and only `play` starts playback. */
export class PlaybackController {
  private readonly stateStore = createStore<PlaybackState>(() => INITIAL_PLAYBACK_STATE);
  private readonly eventEmitter = new Emitter<PlaybackEvent>();
  private readonly sampleEmitter = new Emitter();
  private readonly videoPlayer: VideoPlayer;
  private readonly sampler: ClockSampler;
  private readonly subscriptions: Unsubscribe[];
  private durationMs = 0;
  private frameDurationMs = 1000 / DEFAULT_FRAME_RATE_HZ;
  /** Includes the pre-roll. */
  private loop: TimeRange | null = null;
  private stopTimeMs: number | null = null;
  private isScrubbing = false;
  private isSuspended = false;
  private isDisposed = false;

  readonly clock: VideoClock;
  readonly store: ReadonlyStore<PlaybackState> = this.stateStore;
  readonly subscribeToEvent = this.eventEmitter.subscribe;
  /** Notifies after each clock sample while `isPlaying` is true. */
  readonly subscribeToSample = this.sampleEmitter.subscribe;

  constructor(private readonly options: PlaybackControllerOptions) {
    const { services, videoPlayer } = options;
    this.videoPlayer = videoPlayer;
    this.clock = new VideoClock(services.hostClock, videoPlayer);
    this.sampler = new ClockSampler(services.hostClock, this.clock, {
      getEndMs: () => this.getEndMs(),
      onSample: () => this.sampleEmitter.emit(),
      onEnd: () => this.finishRange(),
      // The OS pauses a player without an event, for example when headphones are unplugged.
      onStallTimeout: () => this.interrupt(),
    });
    this.subscriptions = [
      videoPlayer.subscribe((event) => this.handlePlayerEvent(event)),
      services.audioDevice.subscribeToInterruption(() => this.interrupt()),
      services.subscribeToAppState((isActive) => {
        if (!isActive) this.interrupt();
      }),
    ];
  }

  get isReady(): boolean {
    return this.store.getState().status === 'ready' && !this.isDisposed;
  }

  get isPlaying(): boolean {
    return this.store.getState().isPlaying;
  }

  /** True at or past the end of the loop, the stop time or the video. */
  get isAtEnd(): boolean {
    return this.getVideoTimeMs() >= this.getEndMs() - END_TOLERANCE_MS;
  }

  /** Call it once. Until `status` is `'ready'`, play and seek commands are ignored. */
  async load(uri: string, durationMs: number): Promise<void> {
    this.durationMs = durationMs;
    const result = await this.videoPlayer.load(uri);
    if (this.isDisposed) return;
    if (result.status === 'loaded') {
      this.frameDurationMs = 1000 / (result.frameRateHz ?? DEFAULT_FRAME_RATE_HZ);
    }
    this.stateStore.setState({ status: result.status === 'loaded' ? 'ready' : 'failed' });
  }

  /** Never reads the player, so a frame callback or a touch handler may call it. */
  getVideoTimeMs(): number {
    return clamp(this.clock.getVideoTimeMs(), 0, this.durationMs);
  }

  getDurationMs(): number {
    return this.durationMs;
  }

  /** Returns the video time at which playback next wraps or stops. */
  getEndMs(): number {
    return Math.min(this.loop?.endMs ?? this.stopTimeMs ?? Infinity, this.durationMs);
  }

  play(): void {
    if (!this.isReady || this.isPlaying) return;
    if (this.isAtEnd && this.stopTimeMs === null) this.seekToStart();
    this.options.services.audioDevice.activate().catch(this.options.onAudioError);
    this.stateStore.setState({ isPlaying: true });
    this.applyPlayState();
  }

  pause(): void {
    if (!this.isPlaying) return;
    this.stateStore.setState({ isPlaying: false });
    this.applyPlayState();
  }

  seek(videoTimeMs: number): void {
    if (!this.isReady) return;
    this.startSeek(clamp(videoTimeMs, 0, this.durationMs), this.getVideoTimeMs());
    this.returnToLoop();
  }

  /** Seeks to the start of the loop's pre-roll, or of the video while the loop is off. */
  seekToStart(): void {
    this.seek(this.loop?.startMs ?? 0);
  }

  /** Pauses, then moves by `frameCount` frames; negative is backward. */
  stepFrames(frameCount: number): void {
    this.pause();
    this.seek(this.getVideoTimeMs() + frameCount * this.frameDurationMs);
  }

  /** Set it around the `seek` calls of a drag. Playback resumes afterwards if `isPlaying`. */
  setScrubbing(isScrubbing: boolean): void {
    if (!this.isReady || isScrubbing === this.isScrubbing) return;
    this.isScrubbing = isScrubbing;
    this.videoPlayer.setScrubbing(isScrubbing);
    this.applyPlayState();
    this.returnToLoop();
  }

  /** Pauses the video player between two passes without changing `isPlaying`. */
  setSuspended(isSuspended: boolean): void {
    if (!this.isReady || isSuspended === this.isSuspended) return;
    this.isSuspended = isSuspended;
    this.applyPlayState();
  }

  setSpeedPct(requestedSpeedPct: number): void {
    const speedPct = clampSpeedPct(requestedSpeedPct);
    if (this.isDisposed || speedPct === this.store.getState().speedPct) return;
    this.videoPlayer.setPlaybackRate(convertToPlaybackRate(speedPct));
    this.clock.setSpeedPct(speedPct);
    if (this.isPlaying) this.sampler.restart();
    this.stateStore.setState({ speedPct });
  }

  /** Each repetition starts `preRollMs` of video before `range`. Null turns the loop off. */
  setLoop(range: TimeRange | null, preRollMs = 0): void {
    const loop = range && { ...range, startMs: Math.max(0, range.startMs - preRollMs) };
    if (shallow(loop, this.loop)) return;
    this.loop = loop;
    if (this.isPlaying) this.sampler.restart();
    this.returnToLoop();
  }

  /** While the loop is off, playback pauses at `stopTimeMs` and emits `'ended'`. */
  setStopTime(stopTimeMs: number | null): void {
    this.stopTimeMs = stopTimeMs;
    if (this.isPlaying) this.sampler.restart();
  }

  /** `volume` is in [0, 100]. */
  setVideoVolume(volume: number): void {
    if (!this.isDisposed) this.videoPlayer.setVolume(volume / 100);
  }

  dispose(): void {
    if (this.isDisposed) return;
    this.pause();
    this.isDisposed = true;
    this.sampler.stop();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.videoPlayer.release();
  }

  private applyPlayState(): void {
    const shouldAdvance = this.isPlaying && !this.isScrubbing;
    if (shouldAdvance && !this.isSuspended) this.videoPlayer.play();
    else this.videoPlayer.pause();
    if (shouldAdvance) this.clock.resume();
    else this.clock.pause(this.getVideoTimeMs());
    this.sampler.restart();
  }

  private startSeek(targetMs: number, fromMs: number): void {
    this.videoPlayer.seek(targetMs);
    this.clock.seek(targetMs, fromMs);
    this.sampler.restart();
  }

  /** Restarts the loop when a command has left playback past B. */
  private returnToLoop(): void {
    if (this.loop === null || this.clock.segment.state === 'paused') return;
    const videoTimeMs = this.getVideoTimeMs();
    if (videoTimeMs >= this.loop.endMs) this.startSeek(this.loop.startMs, videoTimeMs);
  }

  private finishRange(): void {
    if (this.loop === null) {
      this.clock.pause(this.getEndMs());
      this.pause();
      this.eventEmitter.emit('ended');
    } else {
      this.startSeek(this.loop.startMs, this.getEndMs());
      this.eventEmitter.emit('looped');
    }
  }

  private interrupt(): void {
    this.pause();
    this.eventEmitter.emit('interrupted');
  }

  private handlePlayerEvent(event: VideoPlayerEvent): void {
    if (event === 'failed') {
      this.interrupt();
      this.stateStore.setState({ status: 'failed' });
      return;
    }
    if (this.clock.segment.state === 'paused') return;
    // The event can arrive after the clock has already timed a seek away from the end.
    const isStale =
      !this.clock.isSettled && this.getVideoTimeMs() < this.durationMs - END_EVENT_TOLERANCE_MS;
    if (!isStale) this.finishRange();
    // The player is paused after `'playedToEnd'`, so a loop has to resume it.
    this.applyPlayState();
  }
}
