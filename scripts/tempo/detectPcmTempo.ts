import type { TempoEstimate } from '../../src/domain/audio/audioAnalysis';
import { runInTimeSlices, type SliceScheduler } from '../../src/domain/primitives/runInTimeSlices';
import { estimateTempo } from '../../src/domain/tempo/estimateTempo';
import { extractAudioFeatures } from '../../src/domain/tempo/features/extractAudioFeatures';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../src/domain/tempo/features/sampleRate';

/** Its clock never advances, so a task runs in one slice. */
const SINGLE_SLICE_SCHEDULER: SliceScheduler = {
  getHostTimeMs: () => 0,
  waitForNextSlice: () => Promise.resolve(),
};

/** Runs the stages that the app runs on `channels`, which are at ANALYSIS_SAMPLE_RATE_HZ. */
export async function detectPcmTempo(
  channels: Float32Array[],
  startMs = 0,
  scheduler = SINGLE_SLICE_SCHEDULER,
): Promise<TempoEstimate | null> {
  const audio = { sampleRateHz: ANALYSIS_SAMPLE_RATE_HZ, channels };
  const features = await runInTimeSlices(extractAudioFeatures(audio, startMs), scheduler);
  return runInTimeSlices(estimateTempo(features, null), scheduler);
}
