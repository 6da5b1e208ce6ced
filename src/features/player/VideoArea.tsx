import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { TapPad } from '../../components/pad/TapPad';
import { VideoViewport } from '../../components/video/VideoViewport';
import type { GestureListener } from '../../domain/pad/gestureEvent';
import { StatusView } from '../../ui/display/StatusView';
import { COLORS } from '../../ui/tokens';
import { OffsetLabels } from './feedback/OffsetLabels';
import { FeedbackRow } from './panel/FeedbackRow';
import { Countdown } from './recording/Countdown';
import { TrainerResultLabel } from './sections/TrainerResultLabel';
import { usePlayer, usePractice } from './usePlayer';

interface VideoAreaProps {
  isFullScreen: boolean;
  onGesture: GestureListener;
}

/** The control panel scrolls rather than leave the video less than this share of the window. */
const MIN_HEIGHT_FRACTION = 0.26;

export function VideoArea({ isFullScreen, onGesture }: VideoAreaProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { session, VideoSurface } = usePlayer();
  const isLoading = useStore(session.controller.store, ({ status }) => status === 'loading');
  const aspectRatio = usePractice(({ video }) => video.widthPx / video.heightPx);
  const mirrored = usePractice(({ video }) => video.mirrored);

  return (
    <View style={[styles.area, { flexBasis: height * MIN_HEIGHT_FRACTION }]}>
      <View style={[styles.video, !isFullScreen && { maxHeight: width / aspectRatio }]}>
        <VideoViewport VideoSurface={VideoSurface} aspectRatio={aspectRatio} isMirrored={mirrored}>
          <TapPad onGesture={onGesture} />
          <OffsetLabels subscribeToOffsets={session.subscribeToLiveOffsets} />
          <TrainerResultLabel />
        </VideoViewport>
      </View>
      {!isFullScreen && <FeedbackRow />}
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
  status: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
