import {
  convertToPlaybackRate,
  convertToRealMs,
  MAX_SPEED_PCT,
  NORMAL_SPEED_PCT,
} from '../../domain/practice/speed';
import { clamp } from '../../domain/primitives/clamp';
import { Emitter } from '../../domain/primitives/Emitter';
import type { HostClock } from '../../services/HostClock';
import type { VideoPlayer } from '../../services/VideoPlayer';
import { ClockFilter } from './ClockFilter';
import type { ClockSegment, ClockState, SegmentCause } from './ClockSegment';
import { StartDetector } from './StartDetector';

/** Android applies a new rate up to 500 ms late. */
export const SPEED_SETTLING_MS = 600;
/** A player's position is uneven while its audio output starts. */
const START_SETTLING_MS = 250;
/** While the rate is uncertain, only the latest samples describe the position. */
const SETTLING_HISTORY_MS = 100;
/** A reading further behind than this shows that the player has not reached its rate yet. */
const MAX_SETTLING_LAG_REAL_MS = 20;
/** A reading further behind than this, in real time, is a stall and not a stale value. */
const MAX_LAG_REAL_MS = 50;

/**
 * Maps host time to video time from samples of the player's position. Only `sample` reads the
 * player. A seek, pause, stall or speed change begins a new segment with no earlier samples, and
 * the clock runs only once the position has been seen to advance.
 */
export class VideoClock {
  private readonly segmentEmitter = new Emitter<ClockSegment>();
  private readonly startDetector = new StartDetector();
  private speedPct: number = NORMAL_SPEED_PCT;
  /** Running time left until the player can be trusted to move at `speedPct`. */
  private remainingSettlingMs = 0;
  private previousSampleHostTimeMs = 0;
  private currentSegment: ClockSegment = {
    state: 'paused',
    cause: 'seek',
    speedPct: NORMAL_SPEED_PCT,
    speedChangeHostTimeMs: -Infinity,
    startHostTimeMs: 0,
    startVideoTimeMs: 0,
    previousVideoTimeMs: 0,
    mapping: new ClockFilter(0, 0, 0),
  };

  readonly subscribeToSegment = this.segmentEmitter.subscribe;

  constructor(
    private readonly hostClock: HostClock,
    private readonly videoPlayer: Pick<VideoPlayer, 'getPositionMs'>,
  ) {}

  get segment(): ClockSegment {
    return this.currentSegment;
  }

  get isSettled(): boolean {
    return this.segment.state === 'running' && this.remainingSettlingMs <= 0;
  }

  getVideoTimeMs(hostTimeMs = this.hostClock.getHostTimeMs()): number {
    return this.segment.mapping.getClockTimeMs(hostTimeMs);
  }

  resume(): void {
    if (this.segment.state === 'paused') this.beginSegment('waiting', 'state');
  }

  pause(videoTimeMs = this.getVideoTimeMs()): void {
    if (this.segment.state !== 'paused') this.beginSegment('paused', 'state', videoTimeMs);
  }

  /** `fromMs` is the video time at which the current pass ends. */
  seek(targetMs: number, fromMs = this.getVideoTimeMs()): void {
    this.startDetector.expectSeek(targetMs, this.hostClock.getHostTimeMs());
    const state = this.segment.state === 'paused' ? 'paused' : 'waiting';
    this.beginSegment(state, 'seek', targetMs, { previousVideoTimeMs: fromMs });
  }

  setSpeedPct(speedPct: number): void {
    this.speedPct = speedPct;
    this.remainingSettlingMs = SPEED_SETTLING_MS;
    this.beginSegment(this.segment.state, 'speed');
  }

  sample(): void {
    const readStartHostTimeMs = this.hostClock.getHostTimeMs();
    const positionMs = this.videoPlayer.getPositionMs();
    switch (this.segment.state) {
      case 'paused':
        if (!this.startDetector.hasPendingSeek) this.beginSegment('paused', 'state', positionMs);
        return;
      case 'waiting':
        return this.addWaitingSample(positionMs);
      case 'running':
        return this.addRunningSample(positionMs, readStartHostTimeMs);
    }
  }

  private addWaitingSample(positionMs: number): void {
    const hostTimeMs = this.hostClock.getHostTimeMs();
    const maxSpeedPct = this.remainingSettlingMs > 0 ? MAX_SPEED_PCT : this.speedPct;
    const rates = {
      requested: convertToPlaybackRate(this.speedPct),
      max: convertToPlaybackRate(maxSpeedPct),
    };
    if (!this.startDetector.detectStart(positionMs, hostTimeMs, rates)) return;

    const { startVideoTimeMs } = this.segment;
    const elapsedRealMs = convertToRealMs(positionMs - startVideoTimeMs, this.speedPct);
    this.remainingSettlingMs = Math.max(this.remainingSettlingMs, START_SETTLING_MS);
    this.beginSegment('running', 'state', positionMs, {
      startHostTimeMs: clamp(hostTimeMs - elapsedRealMs, this.segment.startHostTimeMs, hostTimeMs),
      startVideoTimeMs,
      previousVideoTimeMs: startVideoTimeMs,
    });
  }

  private addRunningSample(positionMs: number, readStartHostTimeMs: number): void {
    const hostTimeMs = this.hostClock.getHostTimeMs();
    const { mapping, startHostTimeMs } = this.segment;
    const expectedHostTimeMs = mapping.getHostTimeMs(positionMs);
    const lagRealMs = readStartHostTimeMs - expectedHostTimeMs;

    if (this.remainingSettlingMs > 0) {
      this.remainingSettlingMs -= hostTimeMs - this.previousSampleHostTimeMs;
      this.previousSampleHostTimeMs = hostTimeMs;
      const historyMs = lagRealMs > MAX_SETTLING_LAG_REAL_MS ? 0 : SETTLING_HISTORY_MS;
      mapping.addSample(hostTimeMs, positionMs, historyMs);
    } else if (lagRealMs > MAX_LAG_REAL_MS) {
      this.beginSegment('waiting', 'state', positionMs, {
        startHostTimeMs: Math.max(expectedHostTimeMs, startHostTimeMs),
      });
    } else {
      mapping.addSample(hostTimeMs, positionMs);
    }
  }

  private beginSegment(
    state: ClockState,
    cause: SegmentCause,
    videoTimeMs = this.getVideoTimeMs(),
    overrides: Partial<ClockSegment> = {},
  ): void {
    const hostTimeMs = this.hostClock.getHostTimeMs();
    const playbackRate = state === 'running' ? convertToPlaybackRate(this.speedPct) : 0;
    this.startDetector.discardReadings();
    this.previousSampleHostTimeMs = hostTimeMs;
    this.currentSegment = {
      state,
      cause,
      speedPct: this.speedPct,
      speedChangeHostTimeMs: cause === 'speed' ? hostTimeMs : this.segment.speedChangeHostTimeMs,
      startHostTimeMs: hostTimeMs,
      startVideoTimeMs: videoTimeMs,
      previousVideoTimeMs: videoTimeMs,
      mapping: new ClockFilter(playbackRate, hostTimeMs, videoTimeMs),
      ...overrides,
    };
    this.segmentEmitter.emit(this.currentSegment);
  }
}
