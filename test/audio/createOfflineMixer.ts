import { readFile } from 'node:fs/promises';

import { AudioMixer } from '../../src/audio/AudioMixer';
import { getPeakAmplitude } from '../../src/domain/audio/pcmAudio';

const SAMPLE_RATE_HZ = 48_000;

/** Needs WebAudioEnvironment. A URI is a key of `files`, or else a path on disk. */
export function createOfflineMixer(durationS: number, files: Record<string, Uint8Array> = {}) {
  const context = new OfflineAudioContext(1, durationS * SAMPLE_RATE_HZ, SAMPLE_RATE_HZ);
  const decodeBuffer = async (uri: string) =>
    context.decodeAudioData(new Uint8Array(files[uri] ?? (await readFile(uri))).buffer);
  const mixer = new AudioMixer({ context, decodeBuffer, activate: async () => {} });
  const renderSamples = async () => (await context.startRendering()).getChannelData(0).slice();
  return { mixer, decodeBuffer, renderSamples };
}

export function getPeak(samples: Float32Array, startS = 0, endS = Infinity): number {
  return getPeakAmplitude(samples.subarray(startS * SAMPLE_RATE_HZ, endS * SAMPLE_RATE_HZ));
}

/** A click is a step between adjacent samples that exceeds the signal's own slope. */
export function getLargestStep(samples: Float32Array): number {
  return getPeak(samples.subarray(1).map((sample, index) => sample - samples[index]));
}

export function countRisingZeroCrossings(samples: Float32Array, startS: number, endS: number) {
  const range = samples.subarray(startS * SAMPLE_RATE_HZ, endS * SAMPLE_RATE_HZ);
  return range.filter((sample, index) => sample >= 0 && range[index - 1] < 0).length;
}
