import type { PcmAudio } from '../../src/domain/audio/pcmAudio';

export interface FakeVideoTrack {
  durationMs: number;
  widthPx: number;
  heightPx: number;
  frameRateHz: number | null;
  /** Defaults to `'full'`. */
  decoderSupport?: 'full' | 'aboveLimits' | 'none';
}

/** A file with neither track is unreadable as media. */
export interface FakeFile {
  sizeBytes: number;
  /** The content, where a test or the app has provided it. */
  bytes?: Uint8Array;
  videoTrack?: FakeVideoTrack;
  audioTrack?: PcmAudio;
}

export type FakeVideoOptions = Partial<FakeVideoTrack & Pick<FakeFile, 'sizeBytes' | 'audioTrack'>>;

export const DEFAULT_VIDEO_TRACK: FakeVideoTrack = {
  durationMs: 60_000,
  widthPx: 1920,
  heightPx: 1080,
  frameRateHz: 60,
};

/** Returns a 60 s landscape video without audio, unless `options` say otherwise. */
export function buildVideoFile(options: FakeVideoOptions = {}): FakeFile {
  const { sizeBytes = 20_000_000, audioTrack, ...videoTrack } = options;
  return { sizeBytes, audioTrack, videoTrack: { ...DEFAULT_VIDEO_TRACK, ...videoTrack } };
}

/** Returns a mono 440 Hz tone. */
export function buildSoundFile(durationMs = 200): FakeFile {
  const sampleRateHz = 8000;
  const samples = new Float32Array(Math.round((durationMs * sampleRateHz) / 1000)).map(
    (_, index) => 0.5 * Math.cos((2 * Math.PI * 440 * index) / sampleRateHz),
  );
  return { sizeBytes: samples.byteLength, audioTrack: { sampleRateHz, channels: [samples] } };
}
