import type { Unsubscribe } from '../../domain/primitives/Emitter';
import type { TakePass } from '../../domain/take';
import type { ClockSegment } from './ClockSegment';
import { SPEED_SETTLING_MS, type VideoClock } from './VideoClock';

/** How long a finished pass is kept. It exceeds the recorder's batch interval. */
const HISTORY_MS = 30_000;
/** A touch further than this from every running segment has no valid timing. */
const MAX_DISTANCE_REAL_MS = 500;

/** A pass that has no index yet. `endMs` is final once `hasEnded` is true. */
export interface TimelinePass extends Omit<TakePass, 'passIndex'> {
  hasPlayed: boolean;
  hasEnded: boolean;
  endHostTimeMs: number;
}

export interface TouchLocation {
  pass: TimelinePass;
  /** Not corrected for latency. */
  videoTimeMs: number;
  hasValidTiming: boolean;
}

interface TimelineEntry {
  segment: ClockSegment;
  pass: TimelinePass;
  endHostTimeMs: number;
}

function createPass(startMs: number, speedPct: number): TimelinePass {
  return {
    startMs,
    endMs: startMs,
    speedPct,
    hasPlayed: false,
    hasEnded: false,
    endHostTimeMs: Infinity,
  };
}

function getDistanceMs({ segment, endHostTimeMs }: TimelineEntry, hostTimeMs: number): number {
  return Math.max(segment.startHostTimeMs - hostTimeMs, hostTimeMs - endHostTimeMs, 0);
}

/** Groups recent clock segments into passes, so that a past host time can be converted. */
export class PassTimeline {
  private entries: TimelineEntry[] = [];
  readonly dispose: Unsubscribe;

  constructor(
    private readonly videoClock: VideoClock,
    private readonly onPassEnd?: (pass: TimelinePass) => void,
  ) {
    const { segment } = videoClock;
    this.addEntry(segment, createPass(videoClock.getVideoTimeMs(), segment.speedPct));
    this.dispose = videoClock.subscribeToSegment((nextSegment) => this.handleSegment(nextSegment));
  }

  /** Returns the pass in progress, with its `endMs` at the playhead. */
  getCurrentPass(): TimelinePass {
    const { pass } = this.entries[this.entries.length - 1];
    pass.endMs = Math.max(pass.startMs, this.videoClock.getVideoTimeMs());
    return pass;
  }

  /** A touch between two passes belongs to the nearer one by latency-corrected host time. */
  locateTouch(hostTimeMs: number, inputLatencyMs: number): TouchLocation {
    const displayedEntry = this.findEntry(hostTimeMs);
    const playedEntry =
      displayedEntry.segment.state === 'paused'
        ? null
        : this.findPlayedEntry(hostTimeMs - inputLatencyMs);
    const { segment, pass } = playedEntry ?? displayedEntry;
    const isSpeedSettled = [segment, displayedEntry.segment].every(
      ({ speedChangeHostTimeMs }) => hostTimeMs - speedChangeHostTimeMs >= SPEED_SETTLING_MS,
    );
    return {
      pass,
      videoTimeMs: segment.mapping.getPastClockTimeMs(hostTimeMs),
      hasValidTiming: playedEntry !== null && isSpeedSettled,
    };
  }

  /** Returns the video time of a release, which is at most the end of the touch's `pass`. */
  getReleaseVideoTimeMs(hostTimeMs: number, pass: TimelinePass): number {
    const entry = this.findEntry(hostTimeMs);
    if (entry.pass !== pass) return pass.endMs;
    const videoTimeMs = entry.segment.mapping.getPastClockTimeMs(hostTimeMs);
    return pass.hasEnded ? Math.min(videoTimeMs, pass.endMs) : videoTimeMs;
  }

  private findEntry(hostTimeMs: number): TimelineEntry {
    return this.entries.find((entry) => hostTimeMs <= entry.endHostTimeMs) ?? this.entries[0];
  }

  /** Returns the running entry nearest to `hostTimeMs`, or null inside a stall. */
  private findPlayedEntry(hostTimeMs: number): TimelineEntry | null {
    const runningEntries = this.entries.filter((entry) => entry.segment.state === 'running');
    const previous = runningEntries.findLast((entry) => entry.endHostTimeMs < hostTimeMs);
    const next = runningEntries.find((entry) => entry.endHostTimeMs >= hostTimeMs);
    const previousDistanceMs = previous ? getDistanceMs(previous, hostTimeMs) : Infinity;
    const nextDistanceMs = next ? getDistanceMs(next, hostTimeMs) : Infinity;

    const isStalled =
      previous !== undefined &&
      nextDistanceMs > 0 &&
      (previous.pass === next?.pass || !previous.pass.hasEnded);
    if (isStalled || Math.min(previousDistanceMs, nextDistanceMs) > MAX_DISTANCE_REAL_MS) {
      return null;
    }
    return (previousDistanceMs < nextDistanceMs ? previous : next) ?? null;
  }

  private handleSegment(segment: ClockSegment): void {
    const lastEntry = this.entries[this.entries.length - 1];
    const { pass } = lastEntry;
    lastEntry.endHostTimeMs = segment.startHostTimeMs;
    this.entries = this.entries.filter(
      (entry) => segment.startHostTimeMs - entry.pass.endHostTimeMs < HISTORY_MS,
    );
    if (segment.cause === 'state') {
      this.addEntry(segment, pass);
      return;
    }
    pass.endMs = Math.max(pass.startMs, segment.previousVideoTimeMs);
    pass.hasEnded = true;
    pass.endHostTimeMs = segment.startHostTimeMs;
    this.addEntry(segment, createPass(segment.startVideoTimeMs, segment.speedPct));
    this.onPassEnd?.(pass);
  }

  private addEntry(segment: ClockSegment, pass: TimelinePass): void {
    pass.hasPlayed ||= segment.state === 'running';
    this.entries.push({ segment, pass, endHostTimeMs: Infinity });
  }
}
