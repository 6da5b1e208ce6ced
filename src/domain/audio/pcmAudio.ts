/** Decoded audio. All channels have the same length. */
export interface PcmAudio {
  sampleRateHz: number;
  channels: Float32Array[];
}

export function getAudioDurationMs({ channels, sampleRateHz }: PcmAudio): number {
  return (channels[0].length * 1000) / sampleRateHz;
}

export function getPeakAmplitude(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}
