import type { AudioRoute, LatencyProfile, LatencyProfiles } from './latency/latencyProfile';
import { DEFAULT_NOTE_STYLES, type NoteStyles } from './pad/noteStyle';

export const THEME_NAMES = ['orange', 'blue', 'gray', 'green', 'pink'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export type AdConsent = 'unknown' | 'personalized' | 'nonPersonalized';

export const HIT_WINDOWS_REAL_MS = [40, 60, 120] as const;

/** Strictness: the largest absolute offset at which a matched note is a hit. */
type HitWindowRealMs = (typeof HIT_WINDOWS_REAL_MS)[number];

export interface Settings {
  /** 0 to 100. */
  videoVolume: number;
  /** 0 to 100. */
  metronomeVolume: number;
  theme: ThemeName;
  defaultBpm: number;
  adConsent: AdConsent;
  librarySortOrder: 'lastOpened' | 'title';
  /** Selects the active LatencyProfile. */
  audioRoute: AudioRoute;
  /** Mutes the pad's live sounds while the active profile's output latency is high. */
  shouldMuteDelayedPadSounds: boolean;
  hasOfferedCalibration: boolean;
  hasHiddenPlayerTips: boolean;
  hitWindowRealMs: HitWindowRealMs;
}

/** Everything that the user configures for the whole app. */
export interface Preferences {
  settings: Settings;
  noteStyles: NoteStyles;
  latencyProfiles: LatencyProfiles;
}

export const DEFAULT_PREFERENCES: Preferences = {
  settings: {
    videoVolume: 80,
    metronomeVolume: 70,
    theme: 'orange',
    defaultBpm: 120,
    adConsent: 'unknown',
    librarySortOrder: 'lastOpened',
    audioRoute: 'speaker',
    shouldMuteDelayedPadSounds: false,
    hasOfferedCalibration: false,
    hasHiddenPlayerTips: false,
    hitWindowRealMs: 60,
  },
  noteStyles: DEFAULT_NOTE_STYLES,
  latencyProfiles: { speaker: null, wired: null, bluetooth: null },
};

/** Returns the profile of the route in use, or null when that route is not calibrated. */
export function selectActiveLatencyProfile({
  settings,
  latencyProfiles,
}: Pick<Preferences, 'settings' | 'latencyProfiles'>): LatencyProfile | null {
  return latencyProfiles[settings.audioRoute];
}
