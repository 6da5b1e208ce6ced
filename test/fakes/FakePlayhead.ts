import { clamp } from '../../src/domain/primitives/clamp';

interface Segment {
  startHostTimeMs: number;
  startVideoTimeMs: number;
  /** 0 while paused, seeking or stalled. */
  rate: number;
}

/** The exact position of a simulated video at every past host time. */
export class FakePlayhead {
  durationMs = 0;
  private readonly segments: Segment[] = [];

  getPositionMs(hostTimeMs: number): number {
    const segment = this.segments.findLast(({ startHostTimeMs }) => startHostTimeMs <= hostTimeMs);
    if (segment === undefined) return 0;
    const elapsedVideoMs = (hostTimeMs - segment.startHostTimeMs) * segment.rate;
    return clamp(segment.startVideoTimeMs + elapsedVideoMs, 0, this.durationMs);
  }

  /** Returns the position at the last refresh. The start of a segment is also a refresh. */
  getRefreshedPositionMs(hostTimeMs: number, refreshIntervalMs: number): number {
    if (refreshIntervalMs === 0) return this.getPositionMs(hostTimeMs);
    const elapsedMs = hostTimeMs - (this.segments.at(-1)?.startHostTimeMs ?? 0);
    return Math.floor(this.getPositionMs(hostTimeMs - (elapsedMs % refreshIntervalMs)));
  }

  startSegment(segment: Segment): void {
    this.segments.push(segment);
  }
}
