import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ScrubDetector } from '../../../components/video/ScrubDetector';
import { useVideoTime } from '../../../components/video/useVideoTime';
import { getAdjustableProps } from '../../../ui/accessibility/getAdjustableProps';
import { formatDuration } from '../../../ui/formatting/formatTime';
import { useLayoutWidth } from '../../../ui/layout/useLayoutWidth';
import { COLORS, RADII } from '../../../ui/tokens';
import { usePlayer, usePractice } from '../usePlayer';
import { LoopMarkers, MARKER_LABEL_HEIGHT_PT } from './LoopMarkers';
import { ScrubberTrack } from './ScrubberTrack';

const PLAYHEAD_WIDTH_PT = 3;
const SCREEN_READER_STEP_MS = 1000;

export function Scrubber({ heightPt }: { heightPt: number }): ReactNode {
  const { session, playheadMs } = usePlayer();
  const { controller } = session;
  const durationMs = usePractice(({ video }) => video.durationMs);
  const [widthPt, onLayout] = useLayoutWidth();
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (playheadMs.get() / durationMs) * widthPt }],
  }));

  function seekToPosition(xPt: number): void {
    controller.seek((xPt / widthPt) * durationMs);
  }

  return (
    <ScrubDetector controller={controller} onDrag={seekToPosition} onDragEnd={seekToPosition}>
      <View collapsable={false} onLayout={onLayout} style={[styles.scrubber, { height: heightPt }]}>
        {widthPt > 0 && (
          <>
            <ScrubberTrack widthPt={widthPt} heightPt={heightPt - MARKER_LABEL_HEIGHT_PT} />
            <LoopMarkers widthPt={widthPt} />
          </>
        )}
        <Animated.View style={[styles.playhead, playheadStyle]} />
        <AccessiblePosition durationMs={durationMs} />
      </View>
    </ScrubDetector>
  );
}

/** The scrubber as a screen reader sees it. It is a leaf because it re-renders every second. */
function AccessiblePosition({ durationMs }: { durationMs: number }): ReactNode {
  const { controller } = usePlayer().session;
  const videoTimeMs = useVideoTime(controller, SCREEN_READER_STEP_MS);
  return (
    <View
      {...getAdjustableProps({
        label: 'Position',
        valueText: `${formatDuration(videoTimeMs)} of ${formatDuration(durationMs)}`,
        onStep: (direction) => controller.seek(videoTimeMs + direction * SCREEN_READER_STEP_MS),
      })}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  scrubber: { justifyContent: 'flex-end' },
  playhead: {
    position: 'absolute',
    top: MARKER_LABEL_HEIGHT_PT - 3,
    bottom: 0,
    left: -PLAYHEAD_WIDTH_PT / 2,
    width: PLAYHEAD_WIDTH_PT,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.thumb,
  },
});
