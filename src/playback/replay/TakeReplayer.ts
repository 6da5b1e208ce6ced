import { createStore } from 'zustand/vanilla';

import type { GestureEvent } from '../../domain/pad/gestureEvent';
import { clamp } from '../../domain/primitives/clamp';
import { Emitter, type Unsubscribe } from '../../domain/primitives/Emitter';
import { countItemsBefore } from '../../domain/primitives/timedItems';
import type { TimeRange } from '../../domain/primitives/timeRange';
import type { TakeDetail, TapEvent } from '../../domain/take';
import type { PlaybackController } from '../PlaybackController';
import type { ReadonlyStore } from '../ReadonlyStore';
import {
  LookAheadScheduler,
  type SchedulerDependencies,
  type SoundCue,
} from '../scheduling/LookAheadScheduler';
import { createReplayScript, type ReplayScript } from './createReplayScript';
import { GestureReplayer } from './GestureReplayer';

interface ReplayState {
  passIndex: number;
}

/** The angle becomes 180 minus itself, kept in [0, 360). */
function mirrorGesture(gesture: GestureEvent): GestureEvent {
  const { x, flickAngleDeg } = gesture;
  return {
    ...gesture,
    x: 1 - x,
    flickAngleDeg: flickAngleDeg === null ? null : (540 - flickAngleDeg) % 360,
  };
}

/**
 * Replays a take pass by pass, at its stored times. The controller's video must have loaded. The
 * caller owns the controller, and uses it to pause and to set the speed.
 */
export class TakeReplayer {
  private readonly stateStore = createStore<ReplayState>(() => ({ passIndex: 0 }));
  private readonly gestureEmitter = new Emitter<GestureEvent>();
  private readonly controller: PlaybackController;
  private readonly soundScheduler: LookAheadScheduler;
  private readonly gestureReplayer: GestureReplayer;
  private readonly unsubscribeFromPlayback: Unsubscribe;
  private script: ReplayScript;
  private selectedPassIndex: number | null = null;
  private shouldMirror = false;

  readonly store: ReadonlyStore<ReplayState> = this.stateStore;
  readonly subscribeToGestures = this.gestureEmitter.subscribe;

  constructor(
    dependencies: SchedulerDependencies,
    private readonly detail: TakeDetail,
  ) {
    const { hostClock, controller } = dependencies;
    this.controller = controller;
    this.script = this.createScript(0);
    this.soundScheduler = new LookAheadScheduler(dependencies, (window) => this.listCues(window));
    this.gestureReplayer = new GestureReplayer(
      hostClock,
      controller,
      () => this.script.steps,
      (gesture) => this.gestureEmitter.emit(this.shouldMirror ? mirrorGesture(gesture) : gesture),
    );
    this.unsubscribeFromPlayback = controller.subscribeToEvent((event) => {
      if (event === 'ended' && this.hasNextPass) this.play();
    });
    this.seekToStart();
  }

  /** Starts over once the last pass has finished. */
  play(): void {
    if (this.controller.isAtEnd) {
      if (this.hasNextPass) this.seekToPass(this.script.passIndex + 1);
      else this.seekToStart();
    }
    this.controller.play();
  }

  /** Replays only the pass `passIndex`, or every pass for null, and seeks to its start. */
  selectPass(passIndex: number | null): void {
    if (passIndex === this.selectedPassIndex) return;
    this.selectedPassIndex = passIndex;
    this.seekToStart();
  }

  seekToStart(): void {
    this.seekToPass(this.selectedPassIndex ?? 0);
  }

  seekToEvent({ passIndex, videoTimeMs }: Pick<TapEvent, 'passIndex' | 'videoTimeMs'>): void {
    this.seekToPass(passIndex, videoTimeMs);
  }

  /** `isMirrored` is how the video is shown now. Gestures flip when the take differs. */
  setMirrored(isMirrored: boolean): void {
    this.shouldMirror = isMirrored !== this.detail.take.mirrored;
  }

  setOutputLatencyMs(outputLatencyMs: number): void {
    this.soundScheduler.setOutputLatencyMs(outputLatencyMs);
  }

  dispose(): void {
    this.unsubscribeFromPlayback();
    this.soundScheduler.dispose();
    this.gestureReplayer.dispose();
  }

  private get hasNextPass(): boolean {
    return this.selectedPassIndex === null && this.script.passIndex + 1 < this.detail.passes.length;
  }

  private seekToPass(passIndex: number, videoTimeMs = 0): void {
    if (passIndex !== this.script.passIndex) {
      this.script = this.createScript(passIndex);
      this.stateStore.setState({ passIndex });
    }
    this.controller.setStopTime(this.script.endMs);
    this.controller.seek(clamp(videoTimeMs, this.script.startMs, this.script.endMs));
  }

  private createScript(passIndex: number): ReplayScript {
    const { passes, events } = this.detail;
    const passEvents = events.filter((event) => event.passIndex === passIndex);
    return createReplayScript(passes[passIndex], passEvents, this.controller.getDurationMs());
  }

  private listCues({ startMs, endMs }: TimeRange): SoundCue[] {
    const { oneShotCues, holdCues } = this.script;
    return [
      ...oneShotCues.slice(
        countItemsBefore(oneShotCues, startMs),
        countItemsBefore(oneShotCues, endMs),
      ),
      ...holdCues.filter((cue) => cue.videoTimeMs < endMs && cue.endVideoTimeMs > startMs),
    ];
  }
}
