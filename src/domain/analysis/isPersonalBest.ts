import { containsLoop } from '../practice/loopSection';
import type { Take } from '../take';

/** Returns true when `take` has a full combo and no take of the same range has a faster one. */
export function isPersonalBest(take: Take, videoTakes: readonly Take[]): boolean {
  const speedPct = take.summary.bestFullComboSpeedPct;
  if (speedPct === null) return false;
  return videoTakes
    .filter((other) =>
      take.loopStartS === null ? other.loopStartS === null : containsLoop(other, take),
    )
    .every((other) => (other.summary.bestFullComboSpeedPct ?? 0) <= speedPct);
}
