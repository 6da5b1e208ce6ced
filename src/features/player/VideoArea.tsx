import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { TapPad } from '../../components/TapPad';
import { VideoViewport } from '../../components/VideoViewport';
import type { GestureListener } from '../../domain/gestureEvent';
import { StatusView } from '../../ui/StatusView';
import { COLORS, SPACING } from '../../ui/tokens';
import { LiveMeter } from './controls/LiveMeter';
import { OffsetLabels } from './feedback/OffsetLabels';
import { Countdown } from './recording/Countdown';
import { usePlayer, usePractice } from './usePlayer';

interface VideoAreaProps {
  isFullScreen: boolean;
  onGesture: GestureListener;
}

/** In a lower window, the meter floats over the video instead of taking a row below it. */
const MIN_METER_ROW_WINDOW_HEIGHT_PT = 640;
/** The control panel scrolls rather than leave the video less than this share of the window. */
const MIN_HEIGHT_FRACTION = 0.26;

export function VideoArea({ isFullScreen, onGesture }: VideoAreaProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { session, VideoSurface } = usePlayer();
  const isLoading = useStore(session.controller.store, ({ status }) => status === 'loading');
  const aspectRatio = usePractice(({ video }) => video.widthPx / video.heightPx);
  const mirrored = usePractice(({ video }) => video.mirrored);
  const hasMeterRow = height >= MIN_METER_ROW_WINDOW_HEIGHT_PT;

  return (
    <View style={[styles.area, { flexBasis: height * MIN_HEIGHT_FRACTION }]}>
      <View style={[styles.video, !isFullScreen && { maxHeight: width / aspectRatio }]}>
        <VideoViewport VideoSurface={VideoSurface} aspectRatio={aspectRatio} mirrored={mirrored}>
          <TapPad onGesture={onGesture} />
          <OffsetLabels subscribeToOffsets={session.subscribeToLiveOffsets} />
        </VideoViewport>
      </View>
      {!isFullScreen && (
        <View style={!hasMeterRow && styles.floatingMeter}>
          <LiveMeter isOverVideo={!hasMeterRow} />
        </View>
      )}
      <View style={styles.status}>
        {isLoading && <StatusView status="loading" label="Loading video" />}
        <Countdown isLarge={isFullScreen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center', backgroundColor: COLORS.letterbox },
  video: { flex: 1 },
  floatingMeter: {
    position: 'absolute',
    top: SPACING.xs,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  status: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
