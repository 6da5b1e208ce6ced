import type {
  AudioMixingMode,
  ScrubbingModeOptions,
  VideoPlayerEvents,
  VideoTrack,
} from 'expo-video';
import { EventEmitter } from 'node:events';

import { clamp } from '../../src/domain/primitives/clamp';
import type { NativeVideoPlayer } from '../../src/platform/video/NativeVideoPlayer';
import type { CancelTimer } from '../../src/services/HostClock';
import type { FakeVideoTrack } from './FakeFile';
import type { FakeHostClock } from './FakeHostClock';
import type { FakePlatform } from './FakePlatform';
import { FakePlayhead } from './FakePlayhead';

export interface FakeVideoTiming {
  /** How long one `currentTime` read blocks the JS thread. */
  getReadCostMs(): number;
  getSeekDurationMs(): number;
  /** 0 reports the exact position. Otherwise it is stale by up to this, in whole milliseconds. */
  positionRefreshIntervalMs: number;
  /** Applies to a rate change during playback. */
  rateChangeDelayMs: number;
}

type TimerName = 'seek' | 'rateChange' | 'stall' | 'end';

/** Simulates expo-video's player on one platform, with the behavior of its native source. */
export class FakeNativeVideoPlayer implements NativeVideoPlayer {
  allowsExternalPlayback = true;
  audioMixingMode: AudioMixingMode = 'auto';
  preservesPitch: boolean;
  volume = 1;
  videoTrack: VideoTrack | null = null;
  uri: string | null = null;
  /** Whether playback is requested. It stays true during a seek or a stall. */
  isPlaying = false;
  isReleased = false;
  /** Ends the next load in the `idle` status, as the constructor of an iOS player can. */
  shouldCancelNextLoad = false;
  /** The target of each seek that the player accepted. */
  readonly seekTargetsMs: number[] = [];
  private readonly events = new EventEmitter();
  private readonly playhead = new FakePlayhead();
  private readonly timers = new Map<TimerName, CancelTimer>();
  private requestedRate = 1;
  private effectiveRate = 1;
  private isScrubbing = false;
  private lastScrubTargetMs = 0;

  constructor(
    private readonly platform: FakePlatform,
    private readonly hostClock: FakeHostClock,
    readonly timing: FakeVideoTiming,
    private readonly findVideoTrack: (uri: string) => FakeVideoTrack | undefined,
  ) {
    this.preservesPitch = platform === 'ios';
  }

  get listenerCount(): number {
    return this.events.eventNames().flatMap((name) => this.events.listeners(name)).length;
  }

  get duration(): number {
    return this.playhead.durationMs / 1000;
  }

  get isSeeking(): boolean {
    return this.timers.has('seek');
  }

  get currentTime(): number {
    this.assertNotReleased();
    this.hostClock.blockThread(this.timing.getReadCostMs());
    const { positionRefreshIntervalMs } = this.timing;
    const hostTimeMs = this.hostClock.getHostTimeMs();
    return this.playhead.getRefreshedPositionMs(hostTimeMs, positionRefreshIntervalMs) / 1000;
  }

  set currentTime(timeS: number) {
    this.assertNotReleased();
    const targetMs = clamp(timeS * 1000, 0, this.playhead.durationMs);
    if (this.isScrubbing) {
      if (this.platform === 'ios' && targetMs === this.lastScrubTargetMs) return;
      this.lastScrubTargetMs = targetMs;
    }
    this.seekTargetsMs.push(targetMs);
    this.startTimer('seek', this.timing.getSeekDurationMs(), () => this.updateMotion(targetMs));
    // Until the seek ends, Android reports the target and iOS the old position.
    this.updateMotion(this.platform === 'android' ? targetMs : this.getTruePositionMs());
  }

  get playbackRate(): number {
    return this.requestedRate;
  }

  set playbackRate(rate: number) {
    this.assertNotReleased();
    if (this.platform === 'ios') this.play();
    if (rate === this.requestedRate) return;
    this.requestedRate = rate;
    this.startTimer('rateChange', this.isPlaying ? this.timing.rateChangeDelayMs : 0, () => {
      this.effectiveRate = rate;
      this.updateMotion();
    });
  }

  get scrubbingModeOptions(): ScrubbingModeOptions {
    return { scrubbingModeEnabled: this.isScrubbing };
  }

  set scrubbingModeOptions({ scrubbingModeEnabled = false }: ScrubbingModeOptions) {
    this.isScrubbing = scrubbingModeEnabled;
    this.updateMotion();
  }

  /** Returns the position on screen at `hostTimeMs`, which must not be in the future. */
  getTruePositionMs(hostTimeMs = this.hostClock.getHostTimeMs()): number {
    return this.playhead.getPositionMs(hostTimeMs);
  }

  play(): void {
    this.isPlaying = true;
    this.updateMotion();
  }

  pause(): void {
    this.isPlaying = false;
    this.updateMotion();
  }

  /** Loads without host time passing. */
  async replaceAsync(uri: string): Promise<void> {
    this.uri = uri;
    const track = this.findVideoTrack(uri);
    this.playhead.durationMs = track?.durationMs ?? 0;
    this.updateMotion(0);
    await Promise.resolve();
    if (this.shouldCancelNextLoad) return this.cancelLoad();
    if (track === undefined) return this.simulateFailure();
    const readyPayload = { status: 'readyToPlay' };
    if (this.platform === 'ios') {
      this.events.emit('sourceLoad', { videoSource: null, availableVideoTracks: [] });
      this.events.emit('statusChange', readyPayload);
    }
    const { frameRateHz, decoderSupport = 'full' } = track;
    const nativeTrack = { frameRate: frameRateHz, isSupported: decoderSupport === 'full' };
    this.videoTrack = decoderSupport === 'none' ? null : (nativeTrack as VideoTrack);
    this.events.emit('sourceLoad', { videoSource: { uri }, availableVideoTracks: [nativeTrack] });
    if (this.platform === 'android') this.events.emit('statusChange', readyPayload);
  }

  addListener<Name extends keyof VideoPlayerEvents>(
    eventName: Name,
    listener: VideoPlayerEvents[Name],
  ): { remove(): void } {
    this.events.on(eventName as string, listener);
    return { remove: () => this.events.off(eventName as string, listener) };
  }

  release(): void {
    this.pause();
    this.timers.forEach((cancelTimer) => cancelTimer());
    this.isReleased = true;
  }

  simulateStall(durationMs: number): void {
    this.startTimer('stall', durationMs, () => this.updateMotion());
    this.updateMotion();
  }

  simulateFailure(): void {
    this.events.emit('statusChange', { status: 'error' });
  }

  simulateHeadsetPlayButton(): void {
    this.play();
    this.events.emit('playingChange', { isPlaying: true });
  }

  private cancelLoad(): void {
    this.shouldCancelNextLoad = false;
    this.events.emit('statusChange', { status: 'idle' });
  }

  private updateMotion(positionMs = this.getTruePositionMs()): void {
    this.assertNotReleased();
    const isSuppressed = this.platform === 'android' && this.isScrubbing;
    const isWaiting = this.isSeeking || this.timers.has('stall');
    const rate = this.isPlaying && !isWaiting && !isSuppressed ? this.effectiveRate : 0;
    const startHostTimeMs = this.hostClock.getHostTimeMs();
    this.playhead.startSegment({ startHostTimeMs, startVideoTimeMs: positionMs, rate });
    this.timers.get('end')?.();
    if (rate === 0) return;
    this.startTimer('end', (this.playhead.durationMs - positionMs) / rate, () => {
      if (this.platform === 'ios') this.pause();
      // The event waits for the JS thread.
      this.hostClock.startTimer(0, () => this.events.emit('playToEnd'));
    });
  }

  private startTimer(name: TimerName, delayMs: number, callback: () => void): void {
    this.timers.get(name)?.();
    const cancelTimer = this.hostClock.startNativeTimer(delayMs, () => {
      this.timers.delete(name);
      callback();
    });
    this.timers.set(name, cancelTimer);
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error('The native video player was used after release');
  }
}
