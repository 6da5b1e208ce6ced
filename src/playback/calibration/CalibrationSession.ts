import { createStore } from 'zustand/vanilla';

import {
  CALIBRATION_TAP_COUNT,
  CLICK_INTERVAL_MS,
  estimateLatency,
  MIN_LATENCY_MS,
  type LatencyEstimate,
} from '../../domain/latency/calibration';
import type { ReadonlyStore } from '../ReadonlyStore';
import { ClickTrack, type ClickSource, type ClickTrackDependencies } from './ClickTrack';

/** Taps count from the third click. The user needs two clicks to anticipate the tempo. */
const COUNT_IN_END_MS = 3 * CLICK_INTERVAL_MS + MIN_LATENCY_MS;
/** Fingers that land within this interval are one tap. */
const MIN_TAP_INTERVAL_MS = 100;

type CalibrationOutcome = 'complete' | 'erratic' | 'timedOut' | 'interrupted' | 'failed';
export type CalibrationStatus = 'idle' | 'countIn' | 'tapping' | CalibrationOutcome;

interface CalibrationState {
  status: CalibrationStatus;
  tapCount: number;
  estimate: LatencyEstimate | null;
}

const INITIAL_STATE: CalibrationState = { status: 'idle', tapCount: 0, estimate: null };

/** Measures the delay of the user's taps after the clicks of one source. */
export class CalibrationSession {
  private readonly stateStore = createStore<CalibrationState>(() => INITIAL_STATE);
  private clickTrack: ClickTrack | null = null;
  private tapVideoTimesMs: number[] = [];

  readonly store: ReadonlyStore<CalibrationState> = this.stateStore;

  constructor(
    private readonly dependencies: ClickTrackDependencies,
    private readonly source: ClickSource,
  ) {}

  /** Discards any earlier taps and plays the clicks from the beginning. */
  startMeasurement(): void {
    this.stopClicks();
    this.tapVideoTimesMs = [];
    this.stateStore.setState({ ...INITIAL_STATE, status: 'countIn' });

    const clickTrack = new ClickTrack(this.dependencies, this.source);
    const { controller } = clickTrack;
    this.clickTrack = clickTrack;
    controller.subscribeToEvent((event) =>
      this.finishMeasurement(event === 'ended' ? 'timedOut' : 'interrupted'),
    );
    controller.store.subscribe(({ status }) => {
      if (status === 'failed') this.finishMeasurement('failed');
    });
    const unsubscribeFromSamples = controller.subscribeToSample(() => {
      if (controller.getVideoTimeMs() < COUNT_IN_END_MS) return;
      unsubscribeFromSamples();
      this.stateStore.setState({ status: 'tapping' });
    });
    clickTrack.play().catch(() => {
      if (this.clickTrack === clickTrack) this.finishMeasurement('failed');
    });
  }

  addTap(hostTimeMs: number): void {
    const clock = this.clickTrack?.controller.clock;
    if (clock === undefined || !clock.isSettled) return;
    const videoTimeMs = clock.getVideoTimeMs(hostTimeMs);
    const previousTimeMs = this.tapVideoTimesMs.at(-1) ?? -Infinity;
    if (videoTimeMs < COUNT_IN_END_MS || videoTimeMs - previousTimeMs < MIN_TAP_INTERVAL_MS) return;

    this.tapVideoTimesMs.push(videoTimeMs);
    const tapCount = this.tapVideoTimesMs.length;
    const estimate = estimateLatency(this.tapVideoTimesMs);
    this.stateStore.setState({ tapCount, estimate });
    if (tapCount === CALIBRATION_TAP_COUNT) {
      this.finishMeasurement(estimate?.isErratic ? 'erratic' : 'complete');
    }
  }

  /** Releases the video player. Call it when the screen closes. */
  stopClicks(): void {
    this.clickTrack?.dispose();
    this.clickTrack = null;
  }

  private finishMeasurement(outcome: CalibrationOutcome): void {
    this.stopClicks();
    const state = outcome === 'complete' ? this.stateStore.getState() : INITIAL_STATE;
    this.stateStore.setState({ ...state, status: outcome });
  }
}
