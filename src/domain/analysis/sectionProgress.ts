import type { LoopPoints } from '../practice/loop';
import { containsLoop } from '../practice/loopSection';
import type { Take } from '../take';

/** Returns the takes whose loop lies within `section`. */
export function listSectionTakes(takes: readonly Take[], section: LoopPoints): Take[] {
  return takes.filter((take) => containsLoop(section, take));
}

/** Returns the fastest full combo among the takes whose loop covers all of `section`. */
export function getBestFullComboSpeedPct(
  takes: readonly Take[],
  section: LoopPoints,
): number | null {
  const speedsPct = takes
    .filter((take) => containsLoop(take, section))
    .flatMap((take) => take.summary.bestFullComboSpeedPct ?? []);
  return speedsPct.length === 0 ? null : Math.max(...speedsPct);
}

/** Returns the real-time mean absolute offset of each measured take, oldest first. */
export function getOffsetTrendRealMs(takes: readonly Take[]): number[] {
  return [...takes]
    .sort((left, right) => left.createdAt - right.createdAt)
    .flatMap((take) => take.summary.meanAbsoluteOffsetRealMs ?? []);
}
