import { synthesizeSong } from '../../scripts/tempo/synthesizeSong';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../src/domain/tempo/features/sampleRate';
import type { Video } from '../../src/domain/video';
import { buildVideoFile } from '../fakes/FakeFile';
import { insertVideo, type StorageFixture } from './storageFixtures';

export function concatenateSamples(first: Float32Array, second: Float32Array): Float32Array {
  const samples = new Float32Array(first.length + second.length);
  samples.set(first);
  samples.set(second, first.length);
  return samples;
}

/** 150 BPM from 1 s to 16 s, then 126 BPM to 26 s, so its estimate is not confident. */
export function synthesizeTempoChange(): Float32Array {
  return concatenateSamples(
    synthesizeSong({ durationMs: 16_000 }),
    synthesizeSong({ bpm: 126, firstBeatMs: 100, durationMs: 10_000 }),
  );
}

/** `bytes` is the container, from which only the audio track's start is read. */
export async function insertVideoWithAudio(
  fixture: StorageFixture,
  samples: Float32Array,
  overrides: Partial<Video> = {},
  bytes?: Uint8Array,
): Promise<Video> {
  const video = await insertVideo(fixture, overrides);
  const audioTrack = { sampleRateHz: ANALYSIS_SAMPLE_RATE_HZ, channels: [samples] };
  fixture.services.fileStore.addFile(video.fileUri, { ...buildVideoFile({ audioTrack }), bytes });
  return video;
}

/** Matches a time that is less than 5 ms from `timeMs`. */
export function matchTimeMs(timeMs: number) {
  return expect.closeTo(timeMs, -1);
}
