import type { GestureEvent } from '../domain/pad/gestureEvent';
import { classifyPress, detectFlickAngleDeg, HOLD_THRESHOLD_MS } from '../domain/pad/gestureRules';
import type { NoteType } from '../domain/pad/noteStyle';
import { clamp } from '../domain/primitives/clamp';
import { Emitter } from '../domain/primitives/Emitter';
import type { CancelTimer, HostClock } from '../services/HostClock';
import type { TouchPoint } from '../services/TouchInput';

/** The pad's rectangle in the coordinates of `TouchPoint`. */
interface PadFrame {
  pageXPt: number;
  pageYPt: number;
  widthPt: number;
  heightPt: number;
}

interface ActiveGesture {
  gestureId: number;
  type: NoteType;
  flickAngleDeg: number | null;
  touchDown: TouchPoint;
  latestTouch: TouchPoint;
  cancelHoldTimer: CancelTimer;
}

/** Shared by all trackers, because one recording outlives a pad that remounts on rotation. */
let nextGestureId = 0;

/**
 * Turns each finger's touches into GestureEvents. A timer recognizes a hold while the finger is
 * down, but touches are delivered late, so only their timestamps decide the type at `end`.
 */
export class GestureTracker {
  private readonly emitter = new Emitter<GestureEvent>();
  private readonly gesturesByTouchId = new Map<number, ActiveGesture>();

  readonly subscribe = this.emitter.subscribe;

  constructor(
    private readonly hostClock: HostClock,
    private frame: PadFrame,
  ) {}

  /** Ignores the empty frame that a view reports while another screen covers it. */
  updateFrame(patch: Partial<PadFrame>): void {
    const frame = { ...this.frame, ...patch };
    if (frame.widthPt > 0 && frame.heightPt > 0) this.frame = frame;
  }

  trackTouch(touch: TouchPoint): void {
    const gesture = this.gesturesByTouchId.get(touch.touchId);
    if (touch.phase === 'start') {
      // A reused touchId means that the previous finger's release was never delivered.
      if (gesture !== undefined) this.endGesture(gesture, touch.hostTimeMs);
      this.startGesture(touch);
      return;
    }
    if (gesture === undefined) return;
    // The position of a cancel belongs to the system gesture that took the finger.
    if (touch.phase !== 'cancel') this.moveGesture(gesture, touch);
    if (touch.phase !== 'move') this.endGesture(gesture, touch.hostTimeMs);
  }

  /** Ends every gesture now. Later touches of those fingers are ignored. */
  endAllGestures(): void {
    const hostTimeMs = this.hostClock.getHostTimeMs();
    this.gesturesByTouchId.forEach((gesture) => this.endGesture(gesture, hostTimeMs));
  }

  private startGesture(touch: TouchPoint): void {
    const deliveryDelayMs = this.hostClock.getHostTimeMs() - touch.hostTimeMs;
    const holdDelayMs = Math.max(0, HOLD_THRESHOLD_MS - deliveryDelayMs);
    const gesture: ActiveGesture = {
      gestureId: nextGestureId++,
      type: 'tap',
      flickAngleDeg: null,
      touchDown: touch,
      latestTouch: touch,
      cancelHoldTimer: this.hostClock.startTimer(holdDelayMs, () =>
        this.recognizeGesture(gesture, 'hold', touch.hostTimeMs + HOLD_THRESHOLD_MS),
      ),
    };
    this.gesturesByTouchId.set(touch.touchId, gesture);
    this.emitEvent('start', gesture, touch.hostTimeMs);
  }

  private moveGesture(gesture: ActiveGesture, touch: TouchPoint): void {
    const { pageXPt, pageYPt } = gesture.latestTouch;
    // Android repeats every finger when any of them moves.
    if (touch.pageXPt === pageXPt && touch.pageYPt === pageYPt) return;
    gesture.latestTouch = touch;
    gesture.flickAngleDeg ??= detectFlickAngleDeg(gesture.touchDown, touch);
    if (gesture.type === 'tap' && gesture.flickAngleDeg !== null) {
      this.recognizeGesture(gesture, 'flick', touch.hostTimeMs);
    } else {
      this.emitEvent('move', gesture, touch.hostTimeMs);
    }
  }

  private recognizeGesture(gesture: ActiveGesture, type: NoteType, hostTimeMs: number): void {
    gesture.cancelHoldTimer();
    gesture.type = type;
    this.emitEvent('recognize', gesture, hostTimeMs);
  }

  private endGesture(gesture: ActiveGesture, hostTimeMs: number): void {
    gesture.cancelHoldTimer();
    this.gesturesByTouchId.delete(gesture.touchDown.touchId);
    const durationRealMs = hostTimeMs - gesture.touchDown.hostTimeMs;
    gesture.type = gesture.flickAngleDeg === null ? classifyPress(durationRealMs) : 'flick';
    this.emitEvent('end', gesture, hostTimeMs);
  }

  private emitEvent(
    phase: GestureEvent['phase'],
    gesture: ActiveGesture,
    hostTimeMs: number,
  ): void {
    const { gestureId, type, latestTouch } = gesture;
    this.emitter.emit({
      phase,
      gestureId,
      type,
      hostTimeMs,
      x: clamp((latestTouch.pageXPt - this.frame.pageXPt) / this.frame.widthPt, 0, 1),
      y: clamp((latestTouch.pageYPt - this.frame.pageYPt) / this.frame.heightPt, 0, 1),
      flickAngleDeg: type === 'flick' ? gesture.flickAngleDeg : null,
    });
  }
}
