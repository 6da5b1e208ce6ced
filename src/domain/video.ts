import type { Subdivision } from './beatGrid';
import type { LoopSettings } from './practice/loop';
import { NORMAL_SPEED_PCT } from './practice/speed';
import { DEFAULT_SPEED_TRAINER_SETTINGS, type SpeedTrainerSettings } from './practice/speedTrainer';
import { UNSET_TEMPO_SETTINGS, type TempoSettings } from './practice/tempoSettings';

/** What the Player stores for each video. */
export interface PracticeSettings extends LoopSettings, TempoSettings {
  speedPct: number;
  mirrored: boolean;
  isMetronomeEnabled: boolean;
  /** Null selects the subdivision automatically. */
  subdivision: Subdivision | null;
  /** Whole seconds of video, 0 to 3, that play before A. Their taps are not scored. */
  preRollS: number;
  speedTrainer: SpeedTrainerSettings;
}

export interface Video extends PracticeSettings {
  id: string;
  title: string;
  /** Relative to the document directory, whose absolute path changes between iOS app updates. */
  fileUri: string;
  /** Relative to the document directory. Null when no frame could be read. */
  thumbUri: string | null;
  durationMs: number;
  /** Size as displayed, after rotation. */
  widthPx: number;
  heightPx: number;
  /** Unix time in milliseconds, as is every `...At` field. */
  importedAt: number;
  lastOpenedAt: number | null;
}

export const DEFAULT_PRACTICE_SETTINGS: PracticeSettings = {
  ...UNSET_TEMPO_SETTINGS,
  loopStartS: null,
  loopEndS: null,
  loopEnabled: false,
  speedPct: NORMAL_SPEED_PCT,
  mirrored: false,
  isMetronomeEnabled: false,
  subdivision: null,
  preRollS: 0,
  speedTrainer: DEFAULT_SPEED_TRAINER_SETTINGS,
};

/** Converts a fraction of the video's width between its mirrored and unmirrored position. */
export function applyMirror(x: number, isMirrored: boolean): number {
  return isMirrored ? 1 - x : x;
}
