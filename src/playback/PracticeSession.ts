import { shallow } from 'zustand/vanilla/shallow';

import type { GestureListener } from '../domain/pad/gestureEvent';
import { getActiveLoopRange } from '../domain/practice/loop';
import { getEffectivePreRollS } from '../domain/practice/speedTrainer';
import { Emitter } from '../domain/primitives/Emitter';
import type { PracticeSettings } from '../domain/video';
import type { Services } from '../services/Services';
import { LiveOffsetMeter } from './feedback/LiveOffsetMeter';
import { PlaybackController, type PlaybackControllerOptions } from './PlaybackController';
import { RecordingController } from './recording/RecordingController';
import type { RecordingRepository } from './recording/TakeWriter';
import type { SchedulerDependencies } from './scheduling/LookAheadScheduler';
import { MetronomeScheduler } from './scheduling/MetronomeScheduler';
import { createTakeConditions, getLatencyProfile, type SessionSettings } from './SessionSettings';
import { SpeedTrainer, type TrainerResult } from './SpeedTrainer';

interface PracticeSessionOptions extends PlaybackControllerOptions {
  services: PlaybackControllerOptions['services'] & Pick<Services, 'createId'>;
  audioMixer: SchedulerDependencies['audioMixer'];
  takeRepository: RecordingRepository;
  settings: SessionSettings;
  /** Reports a speed that the speed trainer has applied, so that the caller can store it. */
  onSpeedChange: (speedPct: number) => void;
  /** Reports a failed write during a recording, which continues. */
  onSaveError: (error: unknown) => void;
}

function hasTrainerRestarted(
  { speedTrainer: previous }: PracticeSettings,
  { speedTrainer: next }: PracticeSettings,
): boolean {
  return next.isEnabled && (!previous.isEnabled || next.startSpeedPct !== previous.startSpeedPct);
}

/**
 * Combines the Player screen's playback, metronome, recording, live offsets and speed trainer.
 * Speed, loop and volume come from `setSettings`; load, play, pause and seek go to `controller`.
 */
export class PracticeSession {
  private readonly metronome: MetronomeScheduler;
  private readonly offsetMeter: LiveOffsetMeter;
  private readonly trainerResultEmitter = new Emitter<TrainerResult>();
  private speedTrainer: SpeedTrainer | null = null;
  private settings: SessionSettings;
  private isDisposed = false;

  readonly controller: PlaybackController;
  readonly recording: RecordingController;
  readonly subscribeToLiveOffsets: LiveOffsetMeter['subscribe'];
  readonly getRecentLiveOffsets: LiveOffsetMeter['getRecentOffsets'];
  readonly subscribeToTrainerResults = this.trainerResultEmitter.subscribe;

  constructor(private readonly options: PracticeSessionOptions) {
    const { services, audioMixer, takeRepository, settings } = options;
    const controller = new PlaybackController(options);
    this.settings = settings;
    this.controller = controller;
    this.metronome = new MetronomeScheduler({
      hostClock: services.hostClock,
      audioMixer,
      controller,
    });
    this.offsetMeter = new LiveOffsetMeter(controller.clock);
    this.subscribeToLiveOffsets = this.offsetMeter.subscribe;
    this.getRecentLiveOffsets = this.offsetMeter.getRecentOffsets;
    this.recording = new RecordingController({
      services,
      controller,
      takeRepository,
      getConditions: () =>
        createTakeConditions(this.settings, controller.store.getState().speedPct),
      onBatchError: options.onSaveError,
    });
    controller.setSpeedPct(settings.video.speedPct);
    this.setSettings(settings);
  }

  readonly handleGesture: GestureListener = (event) => {
    this.recording.addGesture(event);
    this.speedTrainer?.addGesture(event);
    this.offsetMeter.measureGesture(event, this.settings);
  };

  /** Call it on every change. Unchanged settings do not disturb playback. */
  setSettings(settings: SessionSettings): void {
    if (this.isDisposed) return;
    const { video: previousVideo, preferences: previousPreferences } = this.settings;
    const { video, grid, preferences } = settings;
    const loopRange = getActiveLoopRange(video);
    const preRollS = getEffectivePreRollS(video.preRollS, video.speedTrainer);
    this.settings = settings;

    // A take stores one latency profile, which would be wrong for the taps made on another route.
    if (preferences.settings.audioRoute !== previousPreferences.settings.audioRoute) {
      this.recording.stopRecording('audioRouteChanged');
    }
    this.controller.setVideoVolume(preferences.settings.videoVolume);
    this.controller.setLoop(loopRange, preRollS * 1000);
    this.metronome.setOutputLatencyMs(getLatencyProfile(settings).outputLatencyMs);
    this.metronome.setGrid(video.isMetronomeEnabled ? grid : null);
    // Passes of another loop do not count toward the next step.
    if (!shallow(loopRange, getActiveLoopRange(previousVideo))) this.setTrainerActive(false);
    this.setTrainerActive(video.speedTrainer.isEnabled && loopRange !== null);

    if (hasTrainerRestarted(previousVideo, video)) {
      if (loopRange !== null) this.controller.seekToStart();
      this.applyTrainerSpeed(video.speedTrainer.startSpeedPct);
    } else if (video.speedPct !== previousVideo.speedPct) {
      this.controller.setSpeedPct(video.speedPct);
    }
  }

  /** Pauses, saves a recording and cancels a countdown. Call it when the screen loses focus. */
  stopPractice(): void {
    this.recording.stopRecording();
    this.controller.pause();
  }

  /** Saves a recording in progress and releases the video player. */
  dispose(): void {
    this.isDisposed = true;
    this.recording.dispose();
    this.controller.dispose();
    this.setTrainerActive(false);
    this.metronome.dispose();
    this.offsetMeter.dispose();
  }

  private setTrainerActive(isActive: boolean): void {
    if (!isActive) {
      this.speedTrainer?.dispose();
      this.speedTrainer = null;
      return;
    }
    this.speedTrainer ??= new SpeedTrainer({
      hostClock: this.options.services.hostClock,
      controller: this.controller,
      getSettings: () => this.settings,
      onSpeedChange: (speedPct) => this.applyTrainerSpeed(speedPct),
      onResult: (result) => this.trainerResultEmitter.emit(result),
    });
  }

  private applyTrainerSpeed(speedPct: number): void {
    this.controller.setSpeedPct(speedPct);
    this.options.onSpeedChange(speedPct);
  }
}
