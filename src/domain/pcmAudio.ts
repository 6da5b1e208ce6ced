/** Decoded audio. All channels have the same length. */
export interface PcmAudio {
  sampleRateHz: number;
  channels: Float32Array[];
}
