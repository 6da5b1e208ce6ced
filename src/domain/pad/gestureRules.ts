const FLICK_DISTANCE_PT = 30;
const FLICK_WINDOW_MS = 150;
export const HOLD_THRESHOLD_MS = 200;

interface TouchSample {
  pageXPt: number;
  pageYPt: number;
  hostTimeMs: number;
}

/**
 * Returns the direction from `touchDown` to `sample` in [0, 360), where 0 points right and 90
 * points up, or null when the movement is too short or too slow for a flick.
 */
export function detectFlickAngleDeg(touchDown: TouchSample, sample: TouchSample): number | null {
  if (sample.hostTimeMs - touchDown.hostTimeMs > FLICK_WINDOW_MS) return null;
  const rightwardPt = sample.pageXPt - touchDown.pageXPt;
  const upwardPt = touchDown.pageYPt - sample.pageYPt;
  if (Math.hypot(rightwardPt, upwardPt) <= FLICK_DISTANCE_PT) return null;
  return ((Math.atan2(upwardPt, rightwardPt) * 180) / Math.PI + 360) % 360;
}

/** Returns the type of a gesture that was not a flick. */
export function classifyPress(durationRealMs: number): 'tap' | 'hold' {
  return durationRealMs >= HOLD_THRESHOLD_MS ? 'hold' : 'tap';
}
