/** Keeps drum attacks up to 5.5 kHz, while ten stereo minutes decode to only 53 MB. */
export const ANALYSIS_SAMPLE_RATE_HZ = 11_025;

export function convertSamplesToMs(sampleCount: number): number {
  return (sampleCount * 1000) / ANALYSIS_SAMPLE_RATE_HZ;
}
