import {
  detectSubdivision,
  getBeatIntervalMs,
  getGridOffsetVideoMs,
  MIN_SUBDIVISION_TAP_COUNT,
  type Subdivision,
} from '../../domain/beatGrid';
import type { GestureEvent } from '../../domain/pad/gestureEvent';
import { convertToRealMs, convertToVideoMs } from '../../domain/practice/speed';
import { Emitter } from '../../domain/primitives/Emitter';
import { coversTime } from '../../domain/reference/chartLookups';
import { applyMirror } from '../../domain/video';
import { PassTimeline, type TimelinePass } from '../clocks/PassTimeline';
import type { VideoClock } from '../clocks/VideoClock';
import { getLatencyProfile, type SessionSettings } from '../SessionSettings';
import { LiveNoteMatcher } from './LiveNoteMatcher';

/** Number of recent taps from which the subdivision is detected. */
const RECENT_TAP_COUNT = 48;
/** A tap farther than this from the beat can be an exact 16th or 8th note. */
const MAX_UNAMBIGUOUS_OFFSET_BEATS = 1 / 6;

export interface LiveOffset {
  /** Corrected for input latency; negative is early. */
  offsetRealMs: number;
  /** Fractions of the pad. */
  x: number;
  y: number;
}

/** Measures each touch-down from its reference note, or from the grid where no notes are known. */
export class LiveOffsetMeter {
  private readonly emitter = new Emitter<LiveOffset>();
  private readonly timeline: PassTimeline;
  private readonly matchers = new WeakMap<TimelinePass, LiveNoteMatcher>();
  private recentOffsets: readonly LiveOffset[] = [];
  private recentTapTimesMs: number[] = [];
  /** The latest subdivision that was detected. It is kept while the recent taps fit none. */
  private detectedSubdivision: Subdivision | null = null;

  readonly subscribe = this.emitter.subscribe;
  /** Oldest first. Restores a view that remounts, as the meter does on rotation. */
  readonly getRecentOffsets = (): readonly LiveOffset[] => this.recentOffsets;

  constructor(videoClock: VideoClock) {
    this.timeline = new PassTimeline(videoClock);
  }

  measureGesture({ phase, hostTimeMs, x, y }: GestureEvent, settings: SessionSettings): void {
    if (phase !== 'start') return;
    const { inputLatencyMs } = getLatencyProfile(settings);
    const location = this.timeline.locateTouch(hostTimeMs, inputLatencyMs);
    if (!location.hasValidTiming) return;

    const { pass } = location;
    const videoTimeMs = location.videoTimeMs - convertToVideoMs(inputLatencyMs, pass.speedPct);
    const tap = { videoTimeMs, x: applyMirror(x, settings.video.mirrored) };
    const offsetRealMs =
      this.getMatcher(pass).matchTap(settings.chart, tap) ??
      this.measureGridOffsetRealMs(videoTimeMs, pass.speedPct, settings);
    if (offsetRealMs === null) return;
    const offset = { offsetRealMs, x, y };
    this.recentOffsets = [...this.recentOffsets, offset].slice(-RECENT_TAP_COUNT);
    this.emitter.emit(offset);
  }

  dispose(): void {
    this.timeline.dispose();
  }

  private getMatcher(pass: TimelinePass): LiveNoteMatcher {
    const matcher = this.matchers.get(pass) ?? new LiveNoteMatcher(pass.speedPct);
    this.matchers.set(pass, matcher);
    return matcher;
  }

  private measureGridOffsetRealMs(
    videoTimeMs: number,
    speedPct: number,
    { grid, chart, video }: SessionSettings,
  ): number | null {
    // Where the notes are known, a tap that matches none is an extra tap and has no offset.
    if (grid === null || coversTime(chart, videoTimeMs)) return null;
    this.recentTapTimesMs = [...this.recentTapTimesMs, videoTimeMs].slice(-RECENT_TAP_COUNT);
    if (this.recentTapTimesMs.length >= MIN_SUBDIVISION_TAP_COUNT) {
      this.detectedSubdivision =
        detectSubdivision(grid, this.recentTapTimesMs) ?? this.detectedSubdivision;
    }

    const subdivision = video.subdivision ?? this.detectedSubdivision;
    const offsetVideoMs = getGridOffsetVideoMs(grid, videoTimeMs, subdivision ?? 1);
    const distanceBeats = Math.abs(offsetVideoMs) / getBeatIntervalMs(grid.bpm);
    if (subdivision === null && distanceBeats > MAX_UNAMBIGUOUS_OFFSET_BEATS) return null;
    return convertToRealMs(offsetVideoMs, speedPct);
  }
}
