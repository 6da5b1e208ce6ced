import { Mutex } from 'async-mutex';

import { isTooLongToAnalyze, type TempoEstimate } from '../domain/audio/audioAnalysis';
import { readAudioStartMs } from '../domain/audio/readAudioStartMs';
import { Emitter } from '../domain/primitives/Emitter';
import {
  createSliceScheduler,
  runInTimeSlices,
  type SlicedTask,
} from '../domain/primitives/runInTimeSlices';
import type { TimeRange } from '../domain/primitives/timeRange';
import { alignBpm } from '../domain/tempo/alignBpm';
import { estimateTempo } from '../domain/tempo/estimateTempo';
import {
  extractAudioFeatures,
  type AudioFeatures,
} from '../domain/tempo/features/extractAudioFeatures';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../domain/tempo/features/sampleRate';
import type { Video } from '../domain/video';
import type { Services } from '../services/Services';
import type { Storage } from '../storage/Storage';

export type TempoDetection =
  { status: 'detected'; estimate: TempoEstimate } | { status: 'noBeat' | 'tooLong' };

/** Analyzes audio in time slices. Jobs run in sequence, so only one video is decoded at a time. */
export class AudioAnalyzer {
  private readonly jobMutex = new Mutex();
  private readonly pendingJobs = new Set<{ videoId: string }>();
  private readonly statusEmitter = new Emitter();
  private isSuspended = false;
  private resumeJob: (() => void) | null = null;
  /** Avoids decoding again for each section or typed BPM. Takes under 1 MB per minute of audio. */
  private featureCache: { videoId: string; features: AudioFeatures } | null = null;

  /** Reports that `isAnalyzing` may have changed. */
  readonly subscribe = this.statusEmitter.subscribe;

  constructor(
    private readonly services: Pick<Services, 'audioDevice' | 'fileStore' | 'hostClock'>,
    private readonly storage: Pick<Storage, 'audioAnalyses' | 'videos'>,
  ) {}

  isAnalyzing(videoId: string): boolean {
    return [...this.pendingJobs].some((job) => job.videoId === videoId);
  }

  /** While suspended, no slice runs and no decoding starts. */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    if (!isSuspended) this.resumeJob?.();
  }

  /** Stores the video's waveform and tempo once, and applies a confident grid. */
  async analyzeVideo(video: Video): Promise<void> {
    if (isTooLongToAnalyze(video.durationMs)) return;
    const { audioAnalyses, videos } = this.storage;
    await this.runJob(video, async () => {
      if ((await audioAnalyses.getAnalysis(video.id)) !== null) return;
      const features = await this.loadFeatures(video);
      const tempo = features && (await this.runTask(estimateTempo(features, null)));
      // The grid is written first: the stored analysis is what prevents a retry after a failure.
      if (tempo?.isConfident) await videos.applyDetectedGrid(video.id, tempo);
      const waveform = features?.waveform ?? new Uint8Array();
      await audioAnalyses.saveAnalysis(video.id, { tempo, waveform });
    });
  }

  /** Detects the tempo of `range`, or of the whole video if it is null. Stores nothing. */
  async detectTempo(video: Video, range: TimeRange | null): Promise<TempoDetection> {
    if (isTooLongToAnalyze(video.durationMs)) return { status: 'tooLong' };
    const estimate = await this.runFeatureJob(video, (features) => estimateTempo(features, range));
    return estimate === null ? { status: 'noBeat' } : { status: 'detected', estimate };
  }

  /** Returns the `firstBeatMs` that fits `bpm` to the audio; null unless the fit is confident. */
  async alignBpm(video: Video, bpm: number, range: TimeRange | null): Promise<number | null> {
    if (isTooLongToAnalyze(video.durationMs)) return null;
    return this.runFeatureJob(video, (features) => alignBpm(features, bpm, range));
  }

  private runFeatureJob<Result>(
    video: Video,
    createTask: (features: AudioFeatures) => SlicedTask<Result>,
  ): Promise<Result | null> {
    return this.runJob(video, async () => {
      const features = await this.loadFeatures(video);
      return features && this.runTask(createTask(features));
    });
  }

  private async runJob<Result>(video: Video, run: () => Promise<Result>): Promise<Result> {
    const job = { videoId: video.id };
    this.pendingJobs.add(job);
    this.statusEmitter.emit();
    try {
      return await this.jobMutex.runExclusive(run);
    } finally {
      this.pendingJobs.delete(job);
      this.statusEmitter.emit();
    }
  }

  /** Null when the video has no decodable audio track. */
  private async loadFeatures(video: Video): Promise<AudioFeatures | null> {
    if (this.featureCache?.videoId === video.id) return this.featureCache.features;
    const { audioDevice, fileStore } = this.services;
    await this.waitUntilResumed();
    const audio = await audioDevice.decodePcm(
      fileStore.getUri(video.fileUri),
      ANALYSIS_SAMPLE_RATE_HZ,
    );
    if (audio === null) return null;

    const startMs = await readAudioStartMs((offsetBytes, lengthBytes) =>
      fileStore.readFileRange(video.fileUri, offsetBytes, lengthBytes),
    );
    const features = await this.runTask(
      extractAudioFeatures(audio, Math.min(startMs, video.durationMs)),
    );
    this.featureCache = { videoId: video.id, features };
    return features;
  }

  private async runTask<Result>(task: SlicedTask<Result>): Promise<Result> {
    const scheduler = createSliceScheduler(this.services.hostClock);
    const waitForNextSlice = async (): Promise<void> => {
      await scheduler.waitForNextSlice();
      await this.waitUntilResumed();
    };
    await waitForNextSlice();
    return runInTimeSlices(task, { ...scheduler, waitForNextSlice });
  }

  private async waitUntilResumed(): Promise<void> {
    while (this.isSuspended) {
      await new Promise<void>((resolve) => {
        this.resumeJob = resolve;
      });
    }
  }
}
