import type { SpeedTrainerSettings } from '../../../domain/practice/speedTrainer';
import type { TrainerResult } from '../../../playback/SpeedTrainer';
import type { Formatter } from '../../../ui/formatting/createFormatter';

function describeOutcome({ judgement }: TrainerResult, { formatCount }: Formatter): string {
  if (judgement === null) return 'Pass done';
  if (judgement.isFullCombo) return 'Full combo';
  if (judgement.missCount === 0) return 'Too many extra taps';
  return formatCount(judgement.missCount, 'miss', 'misses');
}

/** Returns null at the target speed without reference notes, where a pass changes nothing. */
export function describeTrainerResult(
  result: TrainerResult,
  { passCountPerStep, targetSpeedPct }: SpeedTrainerSettings,
  formatter: Formatter,
): string | null {
  const { judgement, passSpeedPct, state } = result;
  const { formatNumber, formatPercent } = formatter;
  const outcome = describeOutcome(result, formatter);

  if (state.speedPct !== passSpeedPct) {
    const direction = state.speedPct > passSpeedPct ? 'up' : 'down';
    return `${outcome} · ${direction} to ${formatPercent(state.speedPct)}`;
  }
  if (state.failureCount > 0) return outcome;
  if (passSpeedPct < targetSpeedPct) {
    return `${outcome} · ${formatNumber(state.successCount)} of ${formatNumber(passCountPerStep)}`;
  }
  return judgement === null ? null : `${outcome} at ${formatPercent(passSpeedPct)}`;
}
