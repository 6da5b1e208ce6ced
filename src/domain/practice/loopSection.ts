import type { LoopPoints, LoopSettings } from './loop';
import type { TempoSettings } from './tempoSettings';

/** A saved, named loop. A null `bpm` means that it follows the video's beat grid. */
export interface LoopSection extends TempoSettings {
  id: string;
  videoId: string;
  name: string;
  loopStartS: number;
  loopEndS: number;
}

/** Returns true when both loops are set and `inner` lies within `outer`. */
export function containsLoop(outer: LoopPoints, inner: LoopPoints): boolean {
  if (outer.loopStartS === null || outer.loopEndS === null) return false;
  if (inner.loopStartS === null || inner.loopEndS === null) return false;
  return outer.loopStartS <= inner.loopStartS && inner.loopEndS <= outer.loopEndS;
}

/** Returns the section with exactly these loop points. A video has at most one. */
export function findSelectedSection(
  sections: readonly LoopSection[],
  { loopStartS, loopEndS }: LoopPoints,
): LoopSection | null {
  return (
    sections.find(
      (section) => section.loopStartS === loopStartS && section.loopEndS === loopEndS,
    ) ?? null
  );
}

/**
 * Returns the section whose beat grid replaces the video's: the shortest one that has a `bpm` and
 * contains the active loop.
 */
export function findGridSection(
  sections: readonly LoopSection[],
  loop: LoopSettings,
): LoopSection | null {
  if (!loop.loopEnabled) return null;
  const getDurationS = (section: LoopSection): number => section.loopEndS - section.loopStartS;
  const candidates = sections
    .filter((section) => section.bpm !== null && containsLoop(section, loop))
    .sort((left, right) => getDurationS(left) - getDurationS(right));
  return candidates[0] ?? null;
}
