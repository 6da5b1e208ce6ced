import type { AudioChannel, AudioMixer } from '../../audio/AudioMixer';
import type { Voice } from '../../audio/SoundSource';
import type { Unsubscribe } from '../../domain/primitives/Emitter';
import type { TimeRange } from '../../domain/primitives/timeRange';
import type { HostClock } from '../../services/HostClock';
import { AudioClock } from '../clocks/AudioClock';
import type { ClockSegment } from '../clocks/ClockSegment';
import type { PlaybackController } from '../PlaybackController';

/** Real time, beyond the output latency. It covers the sample interval and a blocked JS thread. */
const LOOK_AHEAD_MS = 250;
/** While the clock settles, a shorter look-ahead gives each sound more samples. */
const UNSETTLED_LOOK_AHEAD_MS = 100;
/** A sound that starts within one render burst of the reported audio time may have begun. */
const CANCEL_MARGIN_MS = 25;

export interface SoundCue {
  channel: AudioChannel;
  videoTimeMs: number;
  /** Set for a sound that loops until this time. It also starts after a seek into its range. */
  endVideoTimeMs?: number;
}

export interface SchedulerDependencies {
  hostClock: HostClock;
  audioMixer: Pick<AudioMixer, 'getAudioTimeS' | 'playSound'>;
  controller: PlaybackController;
}

/**
 * Returns the cues that start in [startMs, endMs), in time order, and the looping cues that overlap
 * it. A looping cue must be the same object in each call.
 */
type ListCues = (window: TimeRange) => SoundCue[];

interface ScheduledSound {
  cue: SoundCue;
  voice: Voice;
  /** Audio time after which the sound can no longer be canceled. */
  expiryAudioTimeS: number;
}

/**
 * Plays sounds at video times, on the audio clock. Each window starts where the last one ended,
 * so no cue plays twice. A new clock segment cancels what is queued. A late cue is skipped.
 */
export class LookAheadScheduler {
  private readonly audioClock: AudioClock;
  private readonly subscriptions: Unsubscribe[];
  private scheduledSounds: ScheduledSound[] = [];
  private windowStartMs: number;
  private outputLatencyMs = 0;

  constructor(
    private readonly dependencies: SchedulerDependencies,
    private readonly listCues: ListCues,
  ) {
    const { hostClock, audioMixer, controller } = dependencies;
    this.audioClock = new AudioClock(hostClock, audioMixer);
    this.windowStartMs = controller.getVideoTimeMs();
    this.subscriptions = [
      controller.clock.subscribeToSegment((segment) => this.handleSegment(segment)),
      controller.subscribeToSample(() => {
        this.audioClock.sample();
        this.scheduleWindow();
      }),
    ];
  }

  setOutputLatencyMs(outputLatencyMs: number): void {
    this.outputLatencyMs = outputLatencyMs;
  }

  /** Replaces the queued sounds. Call it when `listCues` would return something else. */
  rescheduleSounds(): void {
    const { hostClock, controller } = this.dependencies;
    const earliestHostTimeMs = hostClock.getHostTimeMs() + this.outputLatencyMs + CANCEL_MARGIN_MS;
    const earliestMs = controller.clock.getVideoTimeMs(earliestHostTimeMs);
    this.windowStartMs = Math.min(this.windowStartMs, earliestMs);
    this.cancelSounds();
    this.scheduleWindow();
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.cancelSounds();
  }

  private handleSegment(segment: ClockSegment): void {
    this.cancelSounds();
    if (segment.cause === 'seek') this.windowStartMs = segment.startVideoTimeMs;
    if (segment.state === 'paused') this.audioClock.reset();
    this.scheduleWindow();
  }

  private cancelSounds(): void {
    this.removeExpiredSounds();
    for (const { cue, voice } of this.scheduledSounds) {
      voice.stop();
      if (cue.endVideoTimeMs === undefined) {
        this.windowStartMs = Math.min(this.windowStartMs, cue.videoTimeMs);
      }
    }
    this.scheduledSounds = [];
  }

  private removeExpiredSounds(): void {
    const audioTimeS = this.dependencies.audioMixer.getAudioTimeS();
    this.scheduledSounds = this.scheduledSounds.filter(
      (sound) => sound.expiryAudioTimeS > audioTimeS,
    );
  }

  private scheduleWindow(): void {
    const { hostClock, controller } = this.dependencies;
    if (controller.clock.segment.state !== 'running') return;
    const lookAheadMs = controller.clock.isSettled ? LOOK_AHEAD_MS : UNSETTLED_LOOK_AHEAD_MS;
    const horizonHostTimeMs =
      hostClock.getHostTimeMs() + lookAheadMs + Math.max(0, this.outputLatencyMs);
    const endMs = Math.min(
      controller.clock.getVideoTimeMs(horizonHostTimeMs),
      controller.getEndMs(),
    );
    if (endMs <= this.windowStartMs || this.getAudioTimeS(endMs) === null) return;

    this.removeExpiredSounds();
    this.listCues({ startMs: this.windowStartMs, endMs }).forEach((cue) => this.scheduleCue(cue));
    this.windowStartMs = endMs;
  }

  private scheduleCue(cue: SoundCue): void {
    const { audioMixer } = this.dependencies;
    const audioTimeS = audioMixer.getAudioTimeS();
    const startAudioTimeS = this.getAudioTimeS(cue.videoTimeMs);
    const latestAudioTimeS = this.getAudioTimeS(cue.endVideoTimeMs ?? cue.videoTimeMs);
    if (startAudioTimeS === null || latestAudioTimeS === null) return;
    if (latestAudioTimeS < audioTimeS) return;
    if (this.scheduledSounds.some((sound) => sound.cue === cue)) return;

    const isLooping = cue.endVideoTimeMs !== undefined;
    const voice = audioMixer.playSound(cue.channel, Math.max(startAudioTimeS, audioTimeS));
    if (isLooping) voice.stop(latestAudioTimeS);
    const expiryAudioTimeS = isLooping
      ? latestAudioTimeS
      : startAudioTimeS - CANCEL_MARGIN_MS / 1000;
    this.scheduledSounds.push({ cue, voice, expiryAudioTimeS });
  }

  /** Returns when a sound must start to be heard at `videoTimeMs`. */
  private getAudioTimeS(videoTimeMs: number): number | null {
    const { mapping } = this.dependencies.controller.clock.segment;
    return this.audioClock.getAudioTimeS(mapping.getHostTimeMs(videoTimeMs) - this.outputLatencyMs);
  }
}
