import { createStore } from 'zustand/vanilla';

import type { Services } from '../../../services/Services';
import type { VideoPickResult } from '../../../services/VideoPicker';
import type { VideoRejection, VideoSource } from '../../../storage/import/checkVideoSource';
import {
  importVideo,
  type VideoImportProgress,
  type VideoImportResult,
} from '../../../storage/import/importVideo';
import type { Storage } from '../../../storage/Storage';

const SAMPLE_SONG_TITLE = 'Starfall Circuit (sample)';

export type ImportFailure =
  VideoRejection | { status: 'denied' | 'pickerOutOfSpace' | 'storageError' };

export type ImportState =
  | { status: 'idle' | 'picking' }
  | { status: 'importing'; progress: VideoImportProgress }
  | { status: 'imported'; videoId: string }
  | { status: 'failed'; failure: ImportFailure };

type ImportOutcome = VideoImportResult | ImportFailure;

const IDLE_STATE: ImportState = { status: 'idle' };

function getFinalState(outcome: ImportOutcome): ImportState {
  if (outcome.status === 'canceled') return IDLE_STATE;
  if (outcome.status === 'imported') return { status: 'imported', videoId: outcome.video.id };
  return { status: 'failed', failure: outcome };
}

/** Runs one import at a time, from the picker to its result. Its promises never reject. */
export class VideoImportFlow {
  readonly store = createStore<ImportState>(() => IDLE_STATE);
  /** Belongs to the import in progress. */
  private abortController: AbortController | null = null;

  constructor(
    private readonly services: Services,
    private readonly storage: Storage,
  ) {}

  readonly importFromPicker = (): Promise<void> =>
    this.runImport(async (signal) => {
      this.setState({ status: 'picking' });
      return this.importPickResult(await this.services.videoPicker.pickVideo(), signal);
    });

  /** Continues a selection that was made while Android had destroyed the activity. */
  readonly importPendingSelection = (): Promise<void> =>
    this.runImport(async (signal) => {
      const pickResult = await this.services.videoPicker.getPendingResult();
      return this.importPickResult(pickResult ?? { status: 'canceled' }, signal);
    });

  readonly importSampleSong = (): Promise<void> =>
    this.runImport(async (signal) => {
      const uri = await this.services.loadAssetUri('sample-song');
      return this.importSource(
        { uri, fileName: SAMPLE_SONG_TITLE, widthPx: 0, heightPx: 0, isTemporary: false },
        signal,
      );
    });

  /** Returns to idle at once. An import in progress is canceled and deletes its own files. */
  readonly resetState = (): void => {
    this.abortController?.abort();
    this.abortController = null;
    this.setState(IDLE_STATE);
  };

  private async runImport(
    getOutcome: (signal: AbortSignal) => Promise<ImportOutcome>,
  ): Promise<void> {
    if (this.abortController !== null || this.store.getState().status !== 'idle') return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const outcome = await getOutcome(signal).catch((error: unknown): ImportFailure => {
      console.warn('Failed to import a video', error);
      return { status: 'storageError' };
    });
    if (signal.aborted) return;
    this.abortController = null;
    this.setState(getFinalState(outcome));
  }

  private async importPickResult(
    pickResult: VideoPickResult,
    signal: AbortSignal,
  ): Promise<ImportOutcome> {
    if (pickResult.status === 'insufficientSpace') return { status: 'pickerOutOfSpace' };
    if (pickResult.status !== 'picked') return { status: pickResult.status };
    return this.importSource({ ...pickResult.video, isTemporary: true }, signal);
  }

  private importSource(source: VideoSource, signal: AbortSignal): Promise<VideoImportResult> {
    return importVideo(this.services, this.storage, source, {
      signal,
      onProgress: (progress) => {
        if (!signal.aborted) this.setState({ status: 'importing', progress });
      },
    });
  }

  private setState(state: ImportState): void {
    this.store.setState(state, true);
  }
}
