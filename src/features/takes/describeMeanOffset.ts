import { getOffsetColor } from '../../components/results/getOffsetColor';
import type { Take } from '../../domain/take';
import type { Formatter } from '../../ui/formatting/createFormatter';
import { COLORS } from '../../ui/tokens';

/** Describes a take's stored mean offset. The caption qualifies it or gives it in real time. */
export function describeMeanOffset(
  { bpm, summary }: Take,
  { formatBpm, formatOffset }: Formatter,
): { text: string; color: string; caption: string | null } {
  const { meanOffsetVideoMs, meanOffsetRealMs, meanAbsoluteOffsetRealMs } = summary;
  if (meanOffsetVideoMs === null || meanOffsetRealMs === null) {
    return {
      text: bpm === null ? 'No BPM' : 'Not timed',
      color: COLORS.textTertiary,
      caption: null,
    };
  }
  const text = formatOffset(meanOffsetVideoMs);
  if (bpm !== null && meanAbsoluteOffsetRealMs === null) {
    return {
      text,
      color: COLORS.textTertiary,
      caption: `These taps don’t follow ${formatBpm(bpm)}`,
    };
  }
  const realText = formatOffset(meanOffsetRealMs);
  return {
    text,
    color: getOffsetColor(meanOffsetVideoMs),
    caption: realText === text ? null : `${realText} in real time`,
  };
}
