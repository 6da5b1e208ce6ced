import { createStore } from 'zustand/vanilla';

import type { GestureEvent } from '../../domain/pad/gestureEvent';
import { getLoopRange } from '../../domain/practice/loop';
import type { Unsubscribe } from '../../domain/primitives/Emitter';
import type { TakeConditions } from '../../domain/take';
import type { CancelTimer } from '../../services/HostClock';
import type { Services } from '../../services/Services';
import type { PlaybackController } from '../PlaybackController';
import type { ReadonlyStore } from '../ReadonlyStore';
import type { RecordingProgress, RecordingState, StopReason } from './RecordingState';
import { TakeRecorder } from './TakeRecorder';
import type { RecordingRepository } from './TakeWriter';

const COUNTDOWN_COUNT = 3;
const COUNTDOWN_INTERVAL_MS = 600;

interface RecordingControllerOptions {
  services: Pick<Services, 'hostClock' | 'createId'>;
  controller: PlaybackController;
  takeRepository: RecordingRepository;
  getConditions: () => TakeConditions;
  onBatchError: (error: unknown) => void;
}

/** Runs recordings from countdown to save. A command that does not fit the status is ignored. */
export class RecordingController {
  private readonly stateStore = createStore<RecordingState>(() => ({ status: 'idle' }));
  private readonly writableProgressStore = createStore<RecordingProgress>(() => ({
    passNumber: 1,
    eventCount: 0,
  }));
  private readonly unsubscribeFromPlayback: Unsubscribe;
  private recorder: TakeRecorder | null = null;
  private cancelCountdownTimer: CancelTimer | null = null;

  readonly store: ReadonlyStore<RecordingState> = this.stateStore;
  readonly progressStore: ReadonlyStore<RecordingProgress> = this.writableProgressStore;

  constructor(private readonly options: RecordingControllerOptions) {
    this.unsubscribeFromPlayback = options.controller.subscribeToEvent((event) => {
      if (event === 'ended') this.stopRecording('videoEnded');
      if (event === 'interrupted') this.stopRecording('interrupted');
    });
  }

  /** Starts at once while playing. While paused it counts down, then plays. */
  startRecording(): void {
    const { controller, getConditions } = this.options;
    if (!controller.isReady || this.recorder !== null) return;
    if (this.store.getState().status === 'countdown') return;
    if (controller.isPlaying) {
      this.beginTake();
      return;
    }
    const loopRange = getLoopRange(getConditions());
    if (loopRange !== null || controller.isAtEnd) controller.seekToStart();
    this.runCountdown(COUNTDOWN_COUNT, loopRange?.startMs ?? controller.getVideoTimeMs());
  }

  /** Pauses and saves a recording, or cancels a countdown. */
  stopRecording(stopReason: StopReason = 'requested'): void {
    const { status } = this.store.getState();
    if (status === 'countdown') {
      this.cancelCountdownTimer?.();
      this.setState({ status: 'idle' });
    } else if (status === 'recording') {
      this.options.controller.pause();
      this.saveTake(stopReason);
    }
  }

  /** Also works after `dispose`. */
  retrySave(): void {
    const state = this.store.getState();
    if (state.status === 'saveFailed') this.saveTake(state.stopReason);
  }

  /** After a failed save, this discards the unsaved events. Start-up recovers the stored ones. */
  dismissResult(): void {
    if (!('stopReason' in this.store.getState())) return;
    this.recorder = null;
    this.setState({ status: 'idle' });
  }

  addGesture(event: GestureEvent): void {
    this.recorder?.addGesture(event);
  }

  /** Saves a recording in progress. `store` still reports the outcome. */
  dispose(): void {
    this.stopRecording();
    this.unsubscribeFromPlayback();
  }

  private runCountdown(remainingCount: number, startMs: number): void {
    if (remainingCount === 0) {
      this.options.controller.play();
      this.beginTake();
      return;
    }
    this.cancelCountdownTimer = this.options.services.hostClock.startTimer(
      COUNTDOWN_INTERVAL_MS,
      () => this.runCountdown(remainingCount - 1, startMs),
    );
    this.setState({ status: 'countdown', remainingCount, startMs });
  }

  private beginTake(): void {
    const { services, controller, takeRepository, getConditions, onBatchError } = this.options;
    this.recorder = new TakeRecorder({
      hostClock: services.hostClock,
      videoClock: controller.clock,
      takeRepository,
      takeId: services.createId(),
      conditions: getConditions(),
      onProgress: this.writableProgressStore.setState,
      onEventLimit: () => this.stopRecording('eventLimit'),
      onBatchError,
    });
    this.setState({ status: 'recording' });
  }

  private saveTake(stopReason: StopReason): void {
    this.recorder?.saveTake().then(
      (take) => {
        this.recorder = null;
        this.setState(
          take === null
            ? { status: 'discarded', stopReason }
            : { status: 'saved', take, stopReason },
        );
      },
      (error: unknown) => this.setState({ status: 'saveFailed', error, stopReason }),
    );
    this.setState({ status: 'saving' });
  }

  private setState(state: RecordingState): void {
    this.stateStore.setState(state, true);
  }
}
