import type { TakeAnalysis } from '../../domain/analysis/analyzeTake';
import { getOffsetDirection } from '../../domain/analysis/eventOffset';
import type { Formatter } from '../../ui/formatting/createFormatter';

/** Returns the text alternative of an offset strip. */
export function describeOffsets(
  { offsets, judgements }: TakeAnalysis,
  { formatCount, formatNumber }: Formatter,
): string {
  const counts = { early: 0, onTime: 0, late: 0 };
  for (const { offsetVideoMs } of offsets) counts[getOffsetDirection(offsetVideoMs)] += 1;
  const missCount = judgements.reduce((sum, judgement) => sum + judgement.missCount, 0);
  const parts = [
    `${formatNumber(counts.early)} early`,
    `${formatNumber(counts.onTime)} on time`,
    `${formatNumber(counts.late)} late`,
  ];
  if (missCount > 0) parts.push(`${formatCount(missCount, 'note')} missed`);
  return `Timing of ${formatCount(offsets.length, 'tap')}: ${parts.join(', ')}`;
}
