import { shallow } from 'zustand/vanilla/shallow';

import { getBeatIntervalMs, getBeatTimeMs, type BeatGrid } from '../../domain/beatGrid';
import type { TimeRange } from '../../domain/primitives/timeRange';
import {
  LookAheadScheduler,
  type SchedulerDependencies,
  type SoundCue,
} from './LookAheadScheduler';

function listClicks(grid: BeatGrid, { startMs, endMs }: TimeRange): SoundCue[] {
  const clicks: SoundCue[] = [];
  // Starting a beat early and comparing times keeps rounding from losing a beat at `startMs`.
  const firstBeatIndex = Math.floor((startMs - grid.firstBeatMs) / getBeatIntervalMs(grid.bpm));
  for (let beatIndex = firstBeatIndex; getBeatTimeMs(grid, beatIndex) < endMs; beatIndex++) {
    const videoTimeMs = getBeatTimeMs(grid, beatIndex);
    if (videoTimeMs >= startMs) clicks.push({ channel: 'metronome', videoTimeMs });
  }
  return clicks;
}

/** Plays a click on each beat that the video passes. */
export class MetronomeScheduler {
  private readonly scheduler: LookAheadScheduler;
  private grid: BeatGrid | null = null;

  constructor(dependencies: SchedulerDependencies) {
    this.scheduler = new LookAheadScheduler(dependencies, (window) =>
      this.grid === null ? [] : listClicks(this.grid, window),
    );
  }

  /** Null silences the metronome. */
  setGrid(grid: BeatGrid | null): void {
    if (shallow(grid, this.grid)) return;
    this.grid = grid;
    this.scheduler.rescheduleSounds();
  }

  setOutputLatencyMs(outputLatencyMs: number): void {
    this.scheduler.setOutputLatencyMs(outputLatencyMs);
  }

  dispose(): void {
    this.scheduler.dispose();
  }
}
