import {
  getBestFullComboSpeedPct,
  listSectionTakes,
} from '../../../domain/analysis/sectionProgress';
import type { LoopSection } from '../../../domain/practice/loopSection';
import type { Take } from '../../../domain/take';
import type { Formatter } from '../../../ui/formatting/createFormatter';
import { formatTimeRange } from '../../../ui/formatting/formatTime';

function describeProgress(
  section: LoopSection,
  takes: readonly Take[],
  formatter: Formatter,
): string {
  const bestSpeedPct = getBestFullComboSpeedPct(takes, section);
  if (bestSpeedPct !== null) return `full combo at ${formatter.formatPercent(bestSpeedPct)}`;
  const takeCount = listSectionTakes(takes, section).length;
  return takeCount === 0 ? 'not tried' : formatter.formatCount(takeCount, 'take');
}

/** Returns the range, any BPM of its own, and the progress unless `takes` has yet to load. */
export function describeSection(
  section: LoopSection,
  takes: readonly Take[] | undefined,
  formatter: Formatter,
): string {
  const { loopStartS, loopEndS, bpm } = section;
  const parts = [formatTimeRange({ startMs: loopStartS * 1000, endMs: loopEndS * 1000 })];
  if (bpm !== null) parts.push(formatter.formatBpm(bpm));
  if (takes !== undefined) parts.push(describeProgress(section, takes, formatter));
  return parts.join(' · ');
}
