import { useMemo, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useShallow } from 'zustand/shallow';

import { getWaveformBars } from '../../../domain/audio/audioAnalysis';
import { getLoopRange } from '../../../domain/practice/loop';
import { useAudioAnalysisQuery } from '../../../state/queries';
import { COLORS } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import { usePractice } from '../usePlayer';

interface ScrubberTrackProps {
  widthPt: number;
  heightPt: number;
}

const BAR_SPACING_PT = 4;
const BAR_WIDTH_PT = 2.4;
const PLAIN_TRACK_HEIGHT_PT = 4;
const MAX_BAR_HEIGHT_FRACTION = 0.72;

/** The waveform, or a plain line while there is none. The active loop is in the accent color. */
export function ScrubberTrack({ widthPt, heightPt }: ScrubberTrackProps): ReactNode {
  const { accent, tint } = useTheme();
  const videoId = usePractice(({ video }) => video.id);
  const durationMs = usePractice(({ video }) => video.durationMs);
  const loopEnabled = usePractice(({ video }) => video.loopEnabled);
  const loopRange = usePractice(useShallow(({ video }) => getLoopRange(video)));
  const waveform = useAudioAnalysisQuery(videoId).data?.waveform;

  const bars = useMemo(() => {
    if (!waveform?.length) return null;
    const barCount = Math.floor(widthPt / BAR_SPACING_PT);
    return getWaveformBars(waveform, { startMs: 0, endMs: durationMs }, barCount);
  }, [durationMs, waveform, widthPt]);

  function createPath(startPt: number, endPt: number): string {
    if (bars === null) return `M${startPt} ${heightPt / 2}H${endPt}`;
    return bars
      .map((bar, index) => {
        const xPt = ((index + 0.5) * widthPt) / bars.length;
        const barHeightPt = Math.max(bar * heightPt * MAX_BAR_HEIGHT_FRACTION, 0.1);
        const isInside = xPt >= startPt && xPt <= endPt;
        return isInside ? `M${xPt} ${(heightPt - barHeightPt) / 2}v${barHeightPt}` : '';
      })
      .join('');
  }

  const loopStartPt = ((loopRange?.startMs ?? 0) / durationMs) * widthPt;
  const loopEndPt = ((loopRange?.endMs ?? 0) / durationMs) * widthPt;
  const strokeProps =
    bars === null
      ? { strokeWidth: PLAIN_TRACK_HEIGHT_PT }
      : ({ strokeWidth: BAR_WIDTH_PT, strokeLinecap: 'round' } as const);

  return (
    <Svg width={widthPt} height={heightPt}>
      <Rect x={loopStartPt} width={loopEndPt - loopStartPt} height={heightPt} fill={tint} />
      <Path d={createPath(0, widthPt)} stroke={COLORS.waveform} {...strokeProps} />
      {loopEnabled && (
        <Path d={createPath(loopStartPt, loopEndPt)} stroke={accent} {...strokeProps} />
      )}
    </Svg>
  );
}
