import type { Finding } from '../../../domain/analysis/findings';
import { getSide } from '../../../domain/analysis/offsetStatistics';
import type { TimeRange } from '../../../domain/primitives/timeRange';
import { applyMirror } from '../../../domain/video';
import type { Formatter } from '../../../ui/formatting/createFormatter';
import { formatTimeRange } from '../../../ui/formatting/formatTime';

/** `loopRange` is the range that "Loop it" sets. A side is named as the replay displays it. */
export function describeFinding(
  finding: Finding,
  loopRange: TimeRange,
  isMirrored: boolean,
  { formatCount, formatMs, formatNumber, formatVideoTime }: Formatter,
): { title: string; detail: string } {
  const formatPassShare = (count: number): string =>
    `in ${formatNumber(count)} of ${formatNumber(finding.passCount)} passes`;

  if (finding.kind === 'missedNote') {
    const { note, missCount, nearbyNoteCount } = finding;
    const side = getSide(applyMirror(note.x, isMirrored));
    const nearbyText =
      nearbyNoteCount > 0 ? `, plus ${formatCount(nearbyNoteCount, 'note')} nearby` : '';
    return {
      title: `The ${side} ${note.type} at ${formatVideoTime(note.videoTimeMs)}`,
      detail: `Missed ${formatPassShare(missCount)}${nearbyText}`,
    };
  }

  const { differenceRealMs, affectedPassCount, passCount } = finding;
  const [verb, comparison] = differenceRealMs < 0 ? ['rush', 'earlier'] : ['drag', 'later'];
  const scopeText =
    passCount > 1 ? `there, ${formatPassShare(affectedPassCount)}` : 'than the rest';
  return {
    title: `You ${verb} ${formatTimeRange(loopRange)}`,
    detail: `${formatMs(Math.abs(differenceRealMs))} ${comparison} ${scopeText}`,
  };
}
