export interface SpeedTrainerSettings {
  isEnabled: boolean;
  startSpeedPct: number;
  targetSpeedPct: number;
  /** Full-combo passes per step; complete passes when the loop has no reference notes. */
  passCountPerStep: number;
}

export const DEFAULT_SPEED_TRAINER_SETTINGS: SpeedTrainerSettings = {
  isEnabled: false,
  startSpeedPct: 60,
  targetSpeedPct: 100,
  passCountPerStep: 2,
};
