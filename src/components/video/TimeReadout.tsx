import type { ReactNode } from 'react';

import type { PlaybackController } from '../../playback/PlaybackController';
import { formatDuration } from '../../ui/formatting/formatTime';
import { useFormatter } from '../../ui/formatting/useFormatter';
import { Text } from '../../ui/Text';
import { COLORS } from '../../ui/tokens';
import { useVideoTime } from './useVideoTime';

interface TimeReadoutProps {
  controller: PlaybackController;
  /** Shown after the position. */
  durationMs?: number;
  isLarge?: boolean;
}

const RESOLUTION_MS = 10;

export function TimeReadout({ controller, durationMs, isLarge }: TimeReadoutProps): ReactNode {
  const { formatVideoTime } = useFormatter();
  const videoTimeMs = useVideoTime(controller, RESOLUTION_MS);
  const wholeSecondsText = formatDuration(videoTimeMs);
  const fractionText = formatVideoTime(videoTimeMs).slice(wholeSecondsText.length);
  const durationText = durationMs === undefined ? '' : ` / ${formatDuration(durationMs)}`;

  return (
    <Text role="timer" variant={isLarge ? 'title' : 'heading'} isCompact>
      {isLarge ? wholeSecondsText : wholeSecondsText + fractionText}
      <Text
        variant={isLarge ? 'body' : 'small'}
        weight="semibold"
        color={isLarge ? COLORS.textTertiary : COLORS.textSecondary}
        isCompact
      >
        {isLarge ? fractionText + durationText : durationText}
      </Text>
    </Text>
  );
}
