import { createStore } from 'zustand/vanilla';

import type { AudioAnalyzer } from '../../../audio/AudioAnalyzer';
import type { TempoEstimate } from '../../../domain/audio/audioAnalysis';
import { getBeatIntervalMs, type BeatGrid } from '../../../domain/beatGrid';
import { getLoopRange } from '../../../domain/practice/loop';
import type { TempoSettings } from '../../../domain/practice/tempoSettings';
import type { TimeRange } from '../../../domain/primitives/timeRange';
import type { Video } from '../../../domain/video';
import type { CancelTimer, HostClock } from '../../../services/HostClock';
import { selectTempoSettings, type PracticeStore } from '../../../state/practiceStore';
import { hasUserFirstBeat, isSection, type GridOwner } from './gridOwner';

export type GridActivity =
  | { status: 'idle' | 'aligning' | 'detecting' | 'noBeat' | 'tooLong' }
  | { status: 'offering'; estimate: TempoEstimate }
  | { status: 'auditioning'; estimate: BeatGrid; previousTempo: TempoSettings };

interface GridEditorState {
  /** The id of the GridOwner that `activity` concerns. */
  ownerId: string | null;
  activity: GridActivity;
}

interface GridEditorOptions {
  practiceStore: PracticeStore;
  audioAnalyzer: Pick<AudioAnalyzer, 'alignBpm' | 'detectTempo'>;
  hostClock: HostClock;
  onError: (error: unknown) => void;
}

/** Lets a held stepper or a run of taps finish before the audio is searched. */
const ALIGNMENT_DELAY_MS = 600;
const IDLE_ACTIVITY: GridActivity = { status: 'idle' };

function createDetectedTempo({ bpm, firstBeatMs }: BeatGrid): TempoSettings {
  return { bpm, firstBeatMs, gridSource: 'detected', isGridAligned: true };
}

/**
 * Edits the active beat grid. Every edit replaces the activity, and a detection or alignment
 * whose activity has been replaced drops its result, so it never overwrites a later edit.
 */
export class GridEditor {
  readonly store = createStore<GridEditorState>(() => ({ ownerId: null, activity: IDLE_ACTIVITY }));
  private cancelAlignmentTimer: CancelTimer | null = null;

  constructor(private readonly options: GridEditorOptions) {}

  /** Aligns the new BPM to the audio, unless the user has placed the first beat. */
  setBpm(bpm: number): void {
    const owner = this.getOwner();
    if (hasUserFirstBeat(owner)) {
      this.updateTempo(owner, { bpm });
      return;
    }
    const isStillAligned =
      owner.isGridAligned && [bpm, bpm * 2, bpm / 2].some((value) => value === owner.bpm);
    const activity: GridActivity = { status: 'aligning' };
    this.updateTempo(
      owner,
      isStillAligned ? { bpm } : { bpm, gridSource: 'user', isGridAligned: false },
      activity,
    );
    this.cancelAlignmentTimer = this.options.hostClock.startTimer(ALIGNMENT_DELAY_MS, () => {
      const alignment = this.options.audioAnalyzer.alignBpm(
        this.getVideo(),
        bpm,
        this.getRange(owner),
      );
      this.finishActivity(owner, activity, alignment, (firstBeatMs) => {
        if (firstBeatMs === null) this.setActivity(owner, IDLE_ACTIVITY);
        else this.updateTempo(owner, createDetectedTempo({ bpm, firstBeatMs }));
      });
    });
  }

  setFirstBeat(videoTimeMs: number): void {
    const firstBeatMs = Math.round(videoTimeMs);
    this.updateTempo(this.getOwner(), { firstBeatMs, gridSource: 'user', isGridAligned: true });
  }

  resetFirstBeat(): void {
    this.updateTempo(this.getOwner(), { firstBeatMs: 0, gridSource: 'user', isGridAligned: false });
  }

  /** Applies a confident estimate, but only offers one that is unsure or replaces user values. */
  detectTempo(): void {
    const owner = this.getOwner();
    const activity: GridActivity = { status: 'detecting' };
    this.setActivity(owner, activity);
    const detection = this.options.audioAnalyzer.detectTempo(this.getVideo(), this.getRange(owner));
    this.finishActivity(owner, activity, detection, (result) => {
      if (result.status !== 'detected') {
        this.setActivity(owner, result);
        return;
      }
      const { estimate } = result;
      // A typed BPM that has been aligned also has the source 'detected'.
      const hasOtherBpm = owner.gridSource !== 'default' && owner.bpm !== estimate.bpm;
      if (!estimate.isConfident || hasOtherBpm || hasUserFirstBeat(owner)) {
        this.setActivity(owner, { status: 'offering', estimate });
      } else {
        this.updateTempo(owner, createDetectedTempo(estimate));
      }
    });
  }

  applyEstimate(estimate: BeatGrid): void {
    this.updateTempo(this.getOwner(), createDetectedTempo(estimate));
  }

  /** Applies `estimate`, with `isGridAligned` false, until the audition is accepted or rejected. */
  startAudition(estimate: BeatGrid): void {
    const owner = this.getOwner();
    const { bpm, firstBeatMs, gridSource, isGridAligned } = owner;
    const previousTempo = { bpm, firstBeatMs, gridSource, isGridAligned };
    const tempo = { ...createDetectedTempo(estimate), isGridAligned: false };
    this.updateTempo(owner, tempo, { status: 'auditioning', estimate, previousTempo });
  }

  /** Alternates between the auditioned estimate and its off-beat. */
  shiftHalfBeat(): void {
    const { activity } = this.store.getState();
    if (activity.status !== 'auditioning') return;
    const owner = this.getOwner();
    const { bpm, firstBeatMs } = activity.estimate;
    const shiftMs = owner.firstBeatMs === firstBeatMs ? Math.round(getBeatIntervalMs(bpm) / 2) : 0;
    this.updateTempo(owner, { firstBeatMs: firstBeatMs + shiftMs }, activity);
  }

  acceptAudition(): void {
    this.updateTempo(this.getOwner(), { isGridAligned: true });
  }

  rejectAudition(): void {
    const { activity } = this.store.getState();
    if (activity.status !== 'auditioning') return;
    this.updateTempo(this.getOwner(), activity.previousTempo);
    if (activity.previousTempo.bpm === null) {
      this.options.practiceStore.getState().actions.updateVideo({ isMetronomeEnabled: false });
    }
  }

  /** Drops a pending result, an offer or an audition's `previousTempo`. */
  cancelActivity(): void {
    this.setActivity(this.getOwner(), IDLE_ACTIVITY);
  }

  private getVideo(): Video {
    return this.options.practiceStore.getState().video;
  }

  private getOwner(): GridOwner {
    return selectTempoSettings(this.options.practiceStore.getState());
  }

  /** Null for the whole video. */
  private getRange(owner: GridOwner): TimeRange | null {
    return isSection(owner) ? getLoopRange(owner) : null;
  }

  private setActivity(owner: GridOwner, activity: GridActivity): void {
    this.cancelAlignmentTimer?.();
    this.store.setState({ ownerId: owner.id, activity });
  }

  private updateTempo(
    owner: GridOwner,
    patch: Partial<TempoSettings>,
    activity = IDLE_ACTIVITY,
  ): void {
    const { actions } = this.options.practiceStore.getState();
    if (isSection(owner)) actions.updateSectionTempo(owner.id, patch);
    else actions.updateVideo(patch);
    this.setActivity(owner, activity);
  }

  private finishActivity<Result>(
    owner: GridOwner,
    activity: GridActivity,
    pendingResult: Promise<Result>,
    applyResult: (result: Result) => void,
  ): void {
    const isCurrent = (): boolean => this.store.getState().activity === activity;
    pendingResult.then(
      (result) => {
        if (isCurrent()) applyResult(result);
      },
      (error: unknown) => {
        if (isCurrent()) this.setActivity(owner, IDLE_ACTIVITY);
        this.options.onError(error);
      },
    );
  }
}
