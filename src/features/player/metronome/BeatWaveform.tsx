import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { useVideoTime } from '../../../components/video/useVideoTime';
import { getWaveformBars } from '../../../domain/audio/audioAnalysis';
import { getBeatIntervalMs, getBeatTimeMs, type BeatGrid } from '../../../domain/beatGrid';
import { useAudioAnalysisQuery } from '../../../state/queries';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { useLayoutWidth } from '../../../ui/layout/useLayoutWidth';
import { COLORS, RADII } from '../../../ui/tokens';
import { useTheme } from '../../../ui/useTheme';
import { usePlayer, usePractice } from '../usePlayer';

const HEIGHT_PT = 72;
const MAX_BAR_HEIGHT_PT = 60;
const BAR_WIDTH_PT = 2;
const BAR_PITCH_PT = 3.5;
const PAGE_BEAT_COUNT = 4;
const MARGIN_BEATS = 0.65;
const PAGE_RESOLUTION_MS = 100;
/** Sets the scale while there is no grid to draw. */
const FALLBACK_GRID: BeatGrid = { bpm: 120, firstBeatMs: 0 };

/** Draws the grid over four beats of audio: from the first beat, or around a later playhead. */
export function BeatWaveform({ grid }: { grid: BeatGrid | null }): ReactNode {
  const { accent } = useTheme();
  const { formatVideoTime } = useFormatter();
  const { session, playheadMs } = usePlayer();
  const { data: analysis } = useAudioAnalysisQuery(usePractice(({ video }) => video.id));
  const videoTimeMs = useVideoTime(session.controller, PAGE_RESOLUTION_MS);
  const [widthPt, onLayout] = useLayoutWidth();

  const scaleGrid = grid ?? FALLBACK_GRID;
  const pageDurationMs = PAGE_BEAT_COUNT * getBeatIntervalMs(scaleGrid.bpm);
  const pageIndex = Math.max(0, Math.floor((videoTimeMs - scaleGrid.firstBeatMs) / pageDurationMs));
  const startBeatIndex = pageIndex * PAGE_BEAT_COUNT;
  const startMs = getBeatTimeMs(scaleGrid, startBeatIndex - MARGIN_BEATS);
  const endMs = getBeatTimeMs(scaleGrid, startBeatIndex + PAGE_BEAT_COUNT + MARGIN_BEATS);
  const ptPerMs = widthPt / (endMs - startMs);
  const beatTimesMs =
    grid === null
      ? []
      : Array.from({ length: PAGE_BEAT_COUNT + 1 }, (_, index) =>
          getBeatTimeMs(grid, startBeatIndex + index),
        );

  const barCount = Math.floor(widthPt / BAR_PITCH_PT);
  const barPath = getWaveformBars(
    analysis?.waveform ?? new Uint8Array(),
    { startMs, endMs },
    barCount,
  )
    .map((height, index) => {
      const heightPt = Math.max(height * MAX_BAR_HEIGHT_PT, 1);
      return `M${((index + 0.5) * widthPt) / barCount} ${(HEIGHT_PT - heightPt) / 2}v${heightPt}`;
    })
    .join('');

  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (playheadMs.get() - startMs) * ptPerMs }],
  }));

  const beatTimesText = beatTimesMs.map((timeMs) => formatVideoTime(timeMs)).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={
        grid === null ? 'Waveform without beats' : `Waveform with beats at ${beatTimesText}`
      }
      onLayout={onLayout}
      style={styles.frame}
    >
      <Svg width={widthPt} height={HEIGHT_PT}>
        <Path
          d={barPath}
          stroke={COLORS.waveform}
          strokeWidth={BAR_WIDTH_PT}
          strokeLinecap="round"
        />
        {beatTimesMs.map((timeMs, index) => {
          const xPt = (timeMs - startMs) * ptPerMs;
          const isFirstBeat = startBeatIndex + index === 0;
          return (
            <Line
              key={index}
              x1={xPt}
              x2={xPt}
              y1={0}
              y2={HEIGHT_PT}
              stroke={accent}
              strokeWidth={isFirstBeat ? 2.5 : 1}
            />
          );
        })}
      </Svg>
      <Animated.View style={[styles.playhead, playheadStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT_PT,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: COLORS.background,
  },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.5,
    width: 1,
    backgroundColor: COLORS.thumb,
  },
});
