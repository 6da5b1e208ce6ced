import { getAudioDurationMs } from '../../src/domain/audio/pcmAudio';
import type { MediaInspector, Thumbnail } from '../../src/services/MediaInspector';
import type { FakeFileStore } from './FakeFileStore';

/** Reads a file from `encodeWav`: the data size is at byte 40, the bytes per second at byte 28. */
function getWavDurationMs(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return (view.getUint32(40, true) * 1000) / view.getUint32(28, true);
}

export class FakeMediaInspector implements MediaInspector {
  shouldFailThumbnails = false;

  constructor(private readonly fileStore: FakeFileStore) {}

  async readVideoDurationMs(uri: string): Promise<number | null> {
    return this.fileStore.files.get(uri)?.videoTrack?.durationMs ?? null;
  }

  async readAudioDurationMs(uri: string): Promise<number | null> {
    const { audioTrack, bytes } = this.fileStore.files.get(uri) ?? {};
    if (bytes !== undefined && uri.endsWith('.wav')) return getWavDurationMs(bytes);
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
