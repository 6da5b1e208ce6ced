import type { GestureEvent } from '../../domain/pad/gestureEvent';
import type { TapEvent } from '../../domain/take';
import type { TakeBatch } from '../../storage/queries/recordingQueries';
import { PassTimeline, type TimelinePass, type TouchLocation } from '../clocks/PassTimeline';
import type { VideoClock } from '../clocks/VideoClock';

interface BufferedTouch {
  start: GestureEvent;
  latest: GestureEvent;
  location: TouchLocation | null;
}

/**
 * Buffers gestures in host time and converts them to TapEvents on request, by which time the
 * clock's mapping has settled. Each gesture is returned exactly once.
 */
export class TapEventBuffer {
  private readonly timeline: PassTimeline;
  private readonly touches = new Map<number, BufferedTouch>();
  /** A pass gets an index once it has played or been touched, so scrubbing adds none. */
  private readonly passIndexes = new WeakMap<TimelinePass, number>();
  private readonly changedPasses = new Map<number, TimelinePass>();
  private passCount = 0;

  constructor(
    videoClock: VideoClock,
    private readonly getInputLatencyMs: () => number,
    onPassEnd?: () => void,
  ) {
    this.timeline = new PassTimeline(videoClock, (pass) => {
      if (!pass.hasPlayed) return;
      this.registerPass(pass);
      onPassEnd?.();
    });
  }

  getCurrentPassIndex(): number {
    return this.passIndexes.get(this.timeline.getCurrentPass()) ?? this.passCount;
  }

  /** Ignores a gesture that started before the buffer existed. */
  addGesture(event: GestureEvent): void {
    if (event.phase === 'start') {
      this.touches.set(event.gestureId, { start: event, latest: event, location: null });
      return;
    }
    const touch = this.touches.get(event.gestureId);
    if (touch !== undefined) touch.latest = event;
  }

  /** Treats every finger that is still down as released at `hostTimeMs`. */
  releaseTouches(hostTimeMs: number): void {
    for (const touch of this.touches.values()) {
      if (touch.latest.phase !== 'end')
        touch.latest = { ...touch.latest, phase: 'end', hostTimeMs };
    }
  }

  /**
   * Removes and returns the gestures that were released or whose pass has cut them off. A pass in
   * progress appears again in later batches, with a later `endMs`.
   */
  drainBatch(): TakeBatch {
    const events: TapEvent[] = [];
    for (const [gestureId, touch] of this.touches) {
      const { start, latest } = touch;
      touch.location ??= this.timeline.locateTouch(start.hostTimeMs, this.getInputLatencyMs());
      // Until it is released, a tap can still become a hold or a flick.
      const isCutOff = latest.type !== 'tap' && touch.location.pass.hasEnded;
      if (latest.phase !== 'end' && !isCutOff) continue;
      events.push(this.createTapEvent(touch, touch.location));
      this.touches.delete(gestureId);
    }

    const currentPass = this.timeline.getCurrentPass();
    if (currentPass.hasPlayed) this.registerPass(currentPass);
    const passes = [...this.changedPasses].map(([passIndex, pass]) => ({
      passIndex,
      startMs: Math.round(pass.startMs),
      endMs: Math.round(pass.endMs),
      speedPct: pass.speedPct,
    }));
    this.changedPasses.clear();
    return { passes, events };
  }

  dispose(): void {
    this.timeline.dispose();
  }

  /** Includes `pass` in the next batch and returns its index. */
  private registerPass(pass: TimelinePass): number {
    const passIndex = this.passIndexes.get(pass) ?? this.passCount++;
    this.passIndexes.set(pass, passIndex);
    this.changedPasses.set(passIndex, pass);
    return passIndex;
  }

  private createTapEvent({ start, latest }: BufferedTouch, location: TouchLocation): TapEvent {
    const { pass, videoTimeMs, hasValidTiming } = location;
    const releaseVideoTimeMs =
      latest.phase === 'end'
        ? this.timeline.getReleaseVideoTimeMs(latest.hostTimeMs, pass)
        : pass.endMs;
    return {
      passIndex: this.registerPass(pass),
      type: latest.type,
      videoTimeMs: Math.round(videoTimeMs),
      durationMs: Math.max(0, Math.round(releaseVideoTimeMs - videoTimeMs)),
      x: start.x,
      y: start.y,
      flickAngleDeg: latest.flickAngleDeg,
      hasValidTiming,
    };
  }
}
