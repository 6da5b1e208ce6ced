import type { PickedVideo, VideoPicker, VideoPickResult } from '../../src/services/VideoPicker';
import { buildVideoFile, type FakeFile } from './FakeFile';
import type { FakeFileStore } from './FakeFileStore';

/** Returns the queued results in order, then `canceled`. */
export class FakeVideoPicker implements VideoPicker {
  openCount = 0;
  /** The selection of a picker whose Android activity was destroyed. */
  pendingResult: VideoPickResult | null = null;
  private readonly results: (VideoPickResult | Promise<VideoPickResult>)[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  /** A promise keeps the picker open until it resolves. */
  queueResult(result: VideoPickResult | Promise<VideoPickResult>): void {
    this.results.push(result);
  }

  queueVideo(fileName?: string | null, file?: FakeFile): void {
    this.queueResult({ status: 'picked', video: this.createPickedVideo(fileName, file) });
  }

  /** Puts the picker's copy of `file` in the cache. */
  createPickedVideo(
    fileName: string | null = 'Recording.mp4',
    file: FakeFile = buildVideoFile(),
  ): PickedVideo {
    return {
      uri: this.fileStore.addCacheFile(fileName ?? 'video.mp4', file),
      fileName,
      widthPx: file.videoTrack?.widthPx ?? 0,
      heightPx: file.videoTrack?.heightPx ?? 0,
    };
  }

  async pickVideo(): Promise<VideoPickResult> {
    this.openCount += 1;
    return this.results.shift() ?? { status: 'canceled' };
  }

  async getPendingResult(): Promise<VideoPickResult | null> {
    const result = this.pendingResult;
    this.pendingResult = null;
    return result;
  }
}
