import { selectActiveLatencyProfile, type Preferences } from '../settings';
import type { LatencyProfile } from './latencyProfile';

const MAX_LIVE_OUTPUT_LATENCY_MS = 80;

/** Returns true when a live sound, which cannot be started early, lags audibly behind its touch. */
export function hasHighOutputLatency(profile: LatencyProfile | null): boolean {
  return profile !== null && profile.outputLatencyMs > MAX_LIVE_OUTPUT_LATENCY_MS;
}

export function shouldMutePadSounds(preferences: Preferences): boolean {
  return (
    preferences.settings.shouldMuteDelayedPadSounds &&
    hasHighOutputLatency(selectActiveLatencyProfile(preferences))
  );
}
