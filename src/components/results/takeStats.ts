import type { PassJudgement } from '../../domain/analysis/judgePass';
import type { OffsetStatistics } from '../../domain/analysis/offsetStatistics';
import type { Formatter } from '../../ui/formatting/createFormatter';
import { getOffsetWord } from '../../ui/formatting/getOffsetWord';
import { getOffsetColor } from './getOffsetColor';

export const UNTIMED_TAPS_MESSAGE =
  'Taps made while paused, in the run-up or just after a speed change aren’t timed.';

export const PARTLY_JUDGED_MESSAGE = 'Only the part with reference notes is judged.';

export interface TakeStat {
  value: string;
  label: string;
  color?: string;
}

export function getTapCountStat(tapCount: number, { formatNumber }: Formatter): TakeStat {
  return { value: formatNumber(tapCount), label: tapCount === 1 ? 'Tap' : 'Taps' };
}

/** Returns the mean, mean absolute offset and standard deviation, in video time. */
export function listOffsetStats(
  statistics: OffsetStatistics | null,
  { formatMs, formatSignedMs }: Formatter,
): TakeStat[] {
  if (statistics === null) return [];
  const { meanMs, meanAbsoluteMs, standardDeviationMs } = statistics.video;
  const offsetWord = getOffsetWord(meanMs);
  return [
    {
      value: formatSignedMs(meanMs),
      label: offsetWord === null ? 'Mean' : `Mean, ${offsetWord}`,
      color: getOffsetColor(meanMs),
    },
    { value: formatMs(meanAbsoluteMs), label: 'Mean absolute' },
    { value: `±${formatMs(standardDeviationMs)}`, label: 'Spread' },
  ];
}

/** Returns the hits, longest combo and extra taps. */
export function listJudgementStats(
  { hitCount, noteCount, longestCombo, extraCount }: PassJudgement,
  { formatNumber }: Formatter,
): TakeStat[] {
  return [
    { value: `${formatNumber(hitCount)} / ${formatNumber(noteCount)}`, label: 'Notes hit' },
    { value: formatNumber(longestCombo), label: 'Longest combo' },
    { value: formatNumber(extraCount), label: extraCount === 1 ? 'Extra tap' : 'Extra taps' },
  ];
}

export function getJudgementTitle(
  { isFullCombo, isComplete, missCount, speedPct }: PassJudgement,
  { formatCount, formatPercent }: Formatter,
): string {
  if (isFullCombo) return `Full combo at ${formatPercent(speedPct)}`;
  if (!isComplete) return 'Partial pass';
  if (missCount === 0) return 'Too many extra taps';
  return `${formatCount(missCount, 'note')} from a full combo`;
}
