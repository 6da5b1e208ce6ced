import type { BeatGrid } from '../domain/beatGrid';
import {
  UNCALIBRATED_LATENCY_PROFILE,
  type LatencyProfile,
} from '../domain/latency/latencyProfile';
import type { ReferenceChart } from '../domain/reference/referenceChart';
import { selectActiveLatencyProfile, type Preferences } from '../domain/settings';
import type { TakeConditions } from '../domain/take';
import type { PracticeSettings } from '../domain/video';

/** Everything that the user can set for a PracticeSession. */
export interface SessionSettings {
  video: PracticeSettings & { id: string };
  /** The grid in force, which can be a section's instead of the video's. */
  grid: BeatGrid | null;
  chart: ReferenceChart;
  preferences: Pick<Preferences, 'settings' | 'latencyProfiles'>;
}

export function getLatencyProfile({ preferences }: SessionSettings): LatencyProfile {
  return selectActiveLatencyProfile(preferences) ?? UNCALIBRATED_LATENCY_PROFILE;
}

/** `speedPct` is the controller's, which the speed trainer can change before `video` has it. */
export function createTakeConditions(
  { video, grid, preferences }: SessionSettings,
  speedPct: number,
): TakeConditions {
  return {
    videoId: video.id,
    speedPct,
    mirrored: video.mirrored,
    loopStartS: video.loopEnabled ? video.loopStartS : null,
    loopEndS: video.loopEnabled ? video.loopEndS : null,
    bpm: grid?.bpm ?? null,
    firstBeatMs: grid?.firstBeatMs ?? 0,
    subdivision: video.subdivision,
    audioRoute: preferences.settings.audioRoute,
    latencyProfile: selectActiveLatencyProfile(preferences),
  };
}
