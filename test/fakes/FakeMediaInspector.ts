import type { MediaInspector, Thumbnail } from '../../src/services/MediaInspector';
import { getAudioDurationMs } from './FakeFile';
import type { FakeFileStore } from './FakeFileStore';

export class FakeMediaInspector implements MediaInspector {
  shouldFailThumbnails = false;

  constructor(private readonly fileStore: FakeFileStore) {}

  async readVideoDurationMs(uri: string): Promise<number | null> {
    return this.fileStore.files.get(uri)?.videoTrack?.durationMs ?? null;
  }

  async readAudioDurationMs(uri: string): Promise<number | null> {
    const audioTrack = this.fileStore.files.get(uri)?.audioTrack;
    return audioTrack === undefined ? null : getAudioDurationMs(audioTrack);
  }

  async createThumbnail(uri: string): Promise<Thumbnail | null> {
    const videoTrack = this.fileStore.files.get(uri)?.videoTrack;
    if (videoTrack === undefined || this.shouldFailThumbnails) return null;
    return {
      uri: this.fileStore.addCacheFile('thumbnail.jpg', { sizeBytes: 20_000 }),
      widthPx: Math.round(videoTrack.widthPx / 4),
      heightPx: Math.round(videoTrack.heightPx / 4),
    };
  }
}
