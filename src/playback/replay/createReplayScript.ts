import type { GestureEvent } from '../../domain/pad/gestureEvent';
import { HOLD_THRESHOLD_MS } from '../../domain/pad/gestureRules';
import { convertToVideoMs } from '../../domain/practice/speed';
import { clamp } from '../../domain/primitives/clamp';
import { compareByVideoTime } from '../../domain/primitives/timedItems';
import type { TimeRange } from '../../domain/primitives/timeRange';
import type { TakePass, TapEvent } from '../../domain/take';
import type { SoundCue } from '../scheduling/LookAheadScheduler';

/** The moment of recognition is not stored; this is a typical one. */
const FLICK_RECOGNITION_REAL_MS = 50;
/** Video played around the first and last touch, so that a seek does not cancel their sounds. */
const START_MARGIN_MS = 300;
const END_MARGIN_MS = 150;
/** A late touch at a loop wrap can lie past the end of the video, where no step would run. */
const LAST_FRAME_DURATION_MS = 20;

export interface ReplayStep {
  videoTimeMs: number;
  phase: GestureEvent['phase'];
  event: TapEvent;
}

/** What one pass shows and plays. Each list is in time order. */
export interface ReplayScript extends TimeRange {
  passIndex: number;
  steps: ReplayStep[];
  oneShotCues: SoundCue[];
  holdCues: Required<SoundCue>[];
}

/** Expands a pass's `events` as live play did: a tap at touch-down, then the hold or the flick. */
export function createReplayScript(
  pass: TakePass,
  events: readonly TapEvent[],
  videoDurationMs: number,
): ReplayScript {
  const { passIndex, startMs, endMs, speedPct } = pass;
  const script: ReplayScript = {
    passIndex,
    startMs,
    endMs,
    steps: [],
    oneShotCues: [],
    holdCues: [],
  };

  for (const event of events) {
    const touchDownMs = clamp(event.videoTimeMs, 0, videoDurationMs - LAST_FRAME_DURATION_MS);
    const releaseMs = touchDownMs + event.durationMs;
    const delayRealMs = event.type === 'hold' ? HOLD_THRESHOLD_MS : FLICK_RECOGNITION_REAL_MS;
    const recognitionMs = Math.min(
      touchDownMs + convertToVideoMs(delayRealMs, speedPct),
      releaseMs,
    );

    // A touch during a loop seek lies outside its pass's range.
    script.startMs = clamp(touchDownMs - START_MARGIN_MS, 0, script.startMs);
    script.endMs = Math.max(touchDownMs + END_MARGIN_MS, script.endMs);

    script.steps.push({ videoTimeMs: touchDownMs, phase: 'start', event });
    if (event.type !== 'tap') {
      script.steps.push({ videoTimeMs: recognitionMs, phase: 'recognize', event });
    }
    script.steps.push({ videoTimeMs: releaseMs, phase: 'end', event });

    script.oneShotCues.push({ channel: 'tap', videoTimeMs: touchDownMs });
    if (event.type === 'flick') {
      script.oneShotCues.push({ channel: 'flick', videoTimeMs: recognitionMs });
    } else if (event.type === 'hold') {
      script.holdCues.push({
        channel: 'hold',
        videoTimeMs: recognitionMs,
        endVideoTimeMs: releaseMs,
      });
    }
  }

  script.steps.sort(compareByVideoTime);
  script.oneShotCues.sort(compareByVideoTime);
  return script;
}
