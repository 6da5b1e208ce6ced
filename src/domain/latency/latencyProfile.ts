export const AUDIO_ROUTES = ['speaker', 'wired', 'bluetooth'] as const;
export type AudioRoute = (typeof AUDIO_ROUTES)[number];

/** Both values are real time and may be negative. */
export interface LatencyProfile {
  /** Delay from the video's sound to the user's tap. Subtracted from taps. */
  inputLatencyMs: number;
  /** Further delay of the audio context's sounds. Scheduled sounds start this much earlier. */
  outputLatencyMs: number;
}

/** Null for a route that has not been calibrated. */
export type LatencyProfiles = Record<AudioRoute, LatencyProfile | null>;

export const UNCALIBRATED_LATENCY_PROFILE: LatencyProfile = {
  inputLatencyMs: 0,
  outputLatencyMs: 0,
};
