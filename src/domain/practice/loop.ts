import type { TimeRange } from '../primitives/timeRange';

/** Loop points in whole seconds of video time; null until set. */
export interface LoopPoints {
  loopStartS: number | null;
  loopEndS: number | null;
}

export interface LoopSettings extends LoopPoints {
  loopEnabled: boolean;
}

export type LoopPointName = keyof LoopPoints;

export type LoopError = 'tooShort' | 'missingPoint' | 'outsideVideo';

export type LoopChange =
  { status: 'accepted'; loop: LoopSettings } | { status: 'rejected'; error: LoopError };

/** Returns the last whole second inside the video. */
export function getMaxLoopPointS(durationMs: number): number {
  return Math.floor(durationMs / 1000);
}

/** Sets A or B to the whole second `timeS`, swapping the two when B would precede A. */
export function setLoopPoint(
  loop: LoopSettings,
  pointName: LoopPointName,
  timeS: number,
  durationMs: number,
): LoopChange {
  if (timeS < 0 || timeS > getMaxLoopPointS(durationMs)) {
    return { status: 'rejected', error: 'outsideVideo' };
  }
  const changedLoop: LoopSettings = { ...loop, [pointName]: timeS };
  const { loopStartS, loopEndS, loopEnabled } = changedLoop;
  if (loopStartS === loopEndS) return { status: 'rejected', error: 'tooShort' };

  const isReversed = loopStartS !== null && loopEndS !== null && loopEndS < loopStartS;
  const points = isReversed
    ? { loopStartS: loopEndS, loopEndS: loopStartS }
    : { loopStartS, loopEndS };
  return { status: 'accepted', loop: { ...points, loopEnabled } };
}

export function setLoopEnabled(
  { loopStartS, loopEndS }: LoopPoints,
  loopEnabled: boolean,
): LoopChange {
  if (loopEnabled && (loopStartS === null || loopEndS === null)) {
    return { status: 'rejected', error: 'missingPoint' };
  }
  return { status: 'accepted', loop: { loopStartS, loopEndS, loopEnabled } };
}

/** Returns the range from A to B, or null unless both are set. */
export function getLoopRange({ loopStartS, loopEndS }: LoopPoints): TimeRange | null {
  if (loopStartS === null || loopEndS === null) return null;
  return { startMs: loopStartS * 1000, endMs: loopEndS * 1000 };
}

/** Returns the range that playback repeats, or null while the loop is off. */
export function getActiveLoopRange(loop: LoopSettings): TimeRange | null {
  return loop.loopEnabled ? getLoopRange(loop) : null;
}
