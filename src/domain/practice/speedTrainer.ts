import type { PassJudgement } from '../analysis/judgePass';
import { clampSpeedPct, SPEED_STEP_PCT } from './speed';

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

/** A new playback rate needs this long to settle before A. */
const MIN_TRAINER_PRE_ROLL_S = 1;
/** Consecutive failed passes after which the speed steps down. */
export const FAILURE_COUNT_PER_STEP = 3;

export interface SpeedTrainerState {
  speedPct: number;
  /** Successful passes at this speed. */
  successCount: number;
  /** Consecutive failed passes at this speed. */
  failureCount: number;
}

export function createSpeedTrainerState(speedPct: number): SpeedTrainerState {
  return { speedPct, successCount: 0, failureCount: 0 };
}

export function getEffectivePreRollS(preRollS: number, settings: SpeedTrainerSettings): number {
  return settings.isEnabled ? Math.max(preRollS, MIN_TRAINER_PRE_ROLL_S) : preRollS;
}

/**
 * Returns the state after a pass that reached B. `judgement` is null without reference notes, and
 * the pass then counts as a success. A pass that is partial or only watched returns `state` itself.
 */
export function advanceSpeedTrainer(
  state: SpeedTrainerState,
  settings: SpeedTrainerSettings,
  judgement: Pick<PassJudgement, 'isAttempted' | 'isComplete' | 'isFullCombo'> | null,
): SpeedTrainerState {
  if (judgement !== null && !(judgement.isComplete && judgement.isAttempted)) return state;
  const { speedPct } = state;

  if (judgement !== null && !judgement.isFullCombo) {
    const failureCount = state.failureCount + 1;
    if (failureCount < FAILURE_COUNT_PER_STEP) return { ...state, failureCount };
    return createSpeedTrainerState(clampSpeedPct(speedPct - SPEED_STEP_PCT));
  }

  const successCount = Math.min(state.successCount + 1, settings.passCountPerStep);
  if (successCount < settings.passCountPerStep || speedPct >= settings.targetSpeedPct) {
    return { speedPct, successCount, failureCount: 0 };
  }
  return createSpeedTrainerState(Math.min(speedPct + SPEED_STEP_PCT, settings.targetSpeedPct));
}
