import { judgePass, type PassJudgement } from '../domain/analysis/judgePass';
import { MATCH_WINDOW_REAL_MS } from '../domain/noteMatching';
import type { GestureEvent } from '../domain/pad/gestureEvent';
import { getLoopRange } from '../domain/practice/loop';
import { convertToRealMs } from '../domain/practice/speed';
import {
  advanceSpeedTrainer,
  createSpeedTrainerState,
  type SpeedTrainerState,
} from '../domain/practice/speedTrainer';
import type { Unsubscribe } from '../domain/primitives/Emitter';
import type { CancelTimer, HostClock } from '../services/HostClock';
import { SPEED_SETTLING_MS } from './clocks/VideoClock';
import type { PlaybackController } from './PlaybackController';
import { TapEventBuffer } from './recording/TapEventBuffer';
import { createTakeConditions, getLatencyProfile, type SessionSettings } from './SessionSettings';

/** With this gap between passes, a tap that can match the last note is nearer to the ended pass. */
const JUDGEMENT_DELAY_MS = 2 * MATCH_WINDOW_REAL_MS;

/** One pass that counted toward a step. */
export interface TrainerResult {
  passSpeedPct: number;
  /** Null without reference notes. */
  judgement: PassJudgement | null;
  /** The state after the pass. */
  state: SpeedTrainerState;
}

interface SpeedTrainerOptions {
  hostClock: HostClock;
  controller: PlaybackController;
  getSettings: () => SessionSettings;
  onSpeedChange: (speedPct: number) => void;
  onResult: (result: TrainerResult) => void;
}

/**
 * Judges each pass that reaches B and steps the speed, whether or not a take is recording. It
 * delays the next pass until the last taps have arrived, so the speed never changes within a pass.
 */
export class SpeedTrainer {
  private readonly buffer: TapEventBuffer;
  private readonly unsubscribeFromPlayback: Unsubscribe;
  private state: SpeedTrainerState | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: SpeedTrainerOptions) {
    const { controller } = options;
    this.buffer = new TapEventBuffer(controller.clock, () => this.getInputLatencyMs());
    this.unsubscribeFromPlayback = controller.subscribeToEvent((event) => {
      if (event === 'looped') this.waitForLastTaps();
    });
  }

  addGesture(event: GestureEvent): void {
    this.buffer.addGesture(event);
  }

  dispose(): void {
    this.cancelTimer?.();
    this.unsubscribeFromPlayback();
    this.buffer.dispose();
    this.options.controller.setSuspended(false);
  }

  private waitForLastTaps(): void {
    const passIndex = this.buffer.getCurrentPassIndex() - 1;
    this.options.controller.setSuspended(true);
    this.startTimer(JUDGEMENT_DELAY_MS + Math.max(0, this.getInputLatencyMs()), () => {
      this.applyPassResult(passIndex);
      this.startTimer(this.getSettlingDelayMs(), () => this.options.controller.setSuspended(false));
    });
  }

  private applyPassResult(passIndex: number): void {
    const { hostClock, controller, getSettings, onSpeedChange, onResult } = this.options;
    const settings = getSettings();
    const { speedPct } = controller.store.getState();
    this.buffer.releaseTouches(hostClock.getHostTimeMs());
    const { passes, events } = this.buffer.drainBatch();
    const pass = passes.find((candidate) => candidate.passIndex === passIndex);
    if (pass?.speedPct !== speedPct || pass.startMs > this.getLoopStartMs()) return;

    const judgement = judgePass(
      createTakeConditions(settings, speedPct),
      pass,
      events.filter((event) => event.passIndex === passIndex),
      settings.chart,
      settings.preferences.settings.hitWindowRealMs,
    );
    // The counts start over when the user has changed the speed.
    const state =
      this.state?.speedPct === speedPct ? this.state : createSpeedTrainerState(speedPct);
    this.state = advanceSpeedTrainer(state, settings.video.speedTrainer, judgement);
    if (this.state.speedPct !== speedPct) onSpeedChange(this.state.speedPct);
    if (this.state !== state) onResult({ passSpeedPct: speedPct, judgement, state: this.state });
  }

  /** The pre-roll is too short for a new speed to settle near 200% and when A is at 0 s. */
  private getSettlingDelayMs(): number {
    const { hostClock, controller } = this.options;
    const { speedPct, speedChangeHostTimeMs } = controller.clock.segment;
    const preRollMs = Math.max(0, this.getLoopStartMs() - controller.getVideoTimeMs());
    const firstTapHostTimeMs =
      hostClock.getHostTimeMs() + convertToRealMs(preRollMs, speedPct) - MATCH_WINDOW_REAL_MS;
    return Math.max(0, speedChangeHostTimeMs + SPEED_SETTLING_MS - firstTapHostTimeMs);
  }

  private getLoopStartMs(): number {
    return getLoopRange(this.options.getSettings().video)?.startMs ?? 0;
  }

  private getInputLatencyMs(): number {
    return getLatencyProfile(this.options.getSettings()).inputLatencyMs;
  }

  private startTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.hostClock.startTimer(delayMs, callback);
  }
}
