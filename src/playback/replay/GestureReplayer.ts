import type { GestureEvent, GestureListener } from '../../domain/pad/gestureEvent';
import type { Unsubscribe } from '../../domain/primitives/Emitter';
import { countItemsBefore } from '../../domain/primitives/timedItems';
import type { TapEvent } from '../../domain/take';
import type { CancelTimer, HostClock } from '../../services/HostClock';
import type { PlaybackController } from '../PlaybackController';
import type { ReplayStep } from './createReplayScript';

/**
 * Emits a script's gestures as the video reaches them. Every gesture that starts also ends: at
 * its release, or at a seek, the end of playback or `dispose`. A pause leaves holds on screen.
 */
export class GestureReplayer {
  private readonly subscriptions: Unsubscribe[];
  private readonly activeGestureIds = new Map<TapEvent, number>();
  private nextGestureId = 0;
  private nextStepIndex = 0;
  private cancelTimer: CancelTimer | null = null;

  /** The list that `getSteps` returns may change only together with a seek. */
  constructor(
    private readonly hostClock: HostClock,
    private readonly controller: PlaybackController,
    private readonly getSteps: () => readonly ReplayStep[],
    private readonly onGesture: GestureListener,
  ) {
    this.subscriptions = [
      controller.subscribeToSample(() => this.emitDueSteps()),
      controller.subscribeToEvent((event) => {
        if (event === 'ended') this.endGestures();
      }),
      controller.clock.subscribeToSegment(({ cause, startVideoTimeMs }) => {
        this.cancelTimer?.();
        if (cause !== 'seek') return;
        this.endGestures();
        this.nextStepIndex = countItemsBefore(this.getSteps(), startVideoTimeMs);
      }),
    ];
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.cancelTimer?.();
    this.endGestures();
  }

  private emitDueSteps(dueVideoTimeMs = 0): void {
    this.cancelTimer?.();
    const { state, mapping } = this.controller.clock.segment;
    if (state !== 'running') return;

    const steps = this.getSteps();
    const videoTimeMs = Math.max(dueVideoTimeMs, this.controller.getVideoTimeMs());
    for (; this.nextStepIndex < steps.length; this.nextStepIndex++) {
      const step = steps[this.nextStepIndex];
      if (step.videoTimeMs > videoTimeMs) {
        const delayMs = mapping.getHostTimeMs(step.videoTimeMs) - this.hostClock.getHostTimeMs();
        this.cancelTimer = this.hostClock.startTimer(delayMs, () =>
          this.emitDueSteps(step.videoTimeMs),
        );
        return;
      }
      this.emitGesture(step.phase, step.event);
    }
  }

  private endGestures(): void {
    for (const event of this.activeGestureIds.keys()) this.emitGesture('end', event);
  }

  private emitGesture(phase: GestureEvent['phase'], event: TapEvent): void {
    if (phase === 'start') this.activeGestureIds.set(event, this.nextGestureId++);
    const gestureId = this.activeGestureIds.get(event);
    if (gestureId === undefined) return;
    if (phase === 'end') this.activeGestureIds.delete(event);
    this.onGesture({
      phase,
      gestureId,
      type: phase === 'start' ? 'tap' : event.type,
      hostTimeMs: this.hostClock.getHostTimeMs(),
      x: event.x,
      y: event.y,
      flickAngleDeg: phase === 'start' ? null : event.flickAngleDeg,
    });
  }
}
