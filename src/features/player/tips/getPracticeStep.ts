import type { LoopSettings } from '../../../domain/practice/loop';

export type PracticeStep = 'setLoopStart' | 'setLoopEnd' | 'enableLoop' | 'record';

/** Returns the next step toward a take of a looped section. */
export function getPracticeStep({ loopStartS, loopEndS, loopEnabled }: LoopSettings): PracticeStep {
  if (loopStartS === null) return 'setLoopStart';
  if (loopEndS === null) return 'setLoopEnd';
  return loopEnabled ? 'record' : 'enableLoop';
}
