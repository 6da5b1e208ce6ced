import { findGridSection, type LoopSection } from '../../../domain/practice/loopSection';
import type { TempoSettings } from '../../../domain/practice/tempoSettings';
import type { Take } from '../../../domain/take';
import type { Video } from '../../../domain/video';
import type { PracticeData } from '../../../state/practiceStore';

/** The section or video whose beat grid is active, and which the metronome sheet edits. */
export type GridOwner = LoopSection | Video;

export function hasUserFirstBeat({ gridSource, isGridAligned }: TempoSettings): boolean {
  return gridSource === 'user' && isGridAligned;
}

/** Returns the takes that would get the active grid if they were recorded again. */
export function listApplicableTakes(data: PracticeData, takes: readonly Take[]): Take[] {
  const gridSection = findGridSection(data.sections, data.video);
  return takes.filter(
    (take) => findGridSection(data.sections, { ...take, loopEnabled: true }) === gridSection,
  );
}

export function isSection(owner: GridOwner): owner is LoopSection {
  return 'videoId' in owner;
}
