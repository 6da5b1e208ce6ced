import type { LatencyProfile } from './latencyProfile';
import type { Preferences } from './settings';

const MAX_LIVE_OUTPUT_LATENCY_MS = 80;

/** A live sound cannot be started early, so with such a profile it audibly trails the touch. */
export function hasHighOutputLatency(profile: LatencyProfile | null): boolean {
  return profile !== null && profile.outputLatencyMs > MAX_LIVE_OUTPUT_LATENCY_MS;
}

export function shouldMutePadSounds({ settings, latencyProfiles }: Preferences): boolean {
  return (
    settings.shouldMuteDelayedPadSounds &&
    hasHighOutputLatency(latencyProfiles[settings.audioRoute])
  );
}
