import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NoteEffects, type NoteEffectsHandle } from '../../../components/pad/NoteEffects';
import { TimeReadout } from '../../../components/video/TimeReadout';
import { VideoFailure } from '../../../components/video/VideoFailure';
import { VideoViewport } from '../../../components/video/VideoViewport';
import { useServices } from '../../../state/useServices';
import { useFormatter } from '../../../ui/formatting/useFormatter';
import { useIsLandscape } from '../../../ui/layout/useIsLandscape';
import { Text } from '../../../ui/Text';
import { COLORS, OVER_VIDEO_STYLE, RADII, SPACING } from '../../../ui/tokens';
import { useReview } from '../useReview';
import { ReferenceOverlay } from './ReferenceOverlay';

export function ReplayVideo({ hasTime }: { hasTime: boolean }): ReactNode {
  const {
    detail,
    practice: { video },
    playback: { controller, VideoSurface },
    replayer,
    filteredAnalysis,
    isMirrored,
    isOverlayVisible,
  } = useReview();
  const services = useServices();
  const { formatNumber } = useFormatter();
  const isLandscape = useIsLandscape();
  const { status, isPlaying } = useStore(controller.store);
  const { passIndex } = useStore(replayer.store);
  const effectsRef = useRef<NoteEffectsHandle>(null);

  useEffect(
    () => replayer.subscribeToGestures((gesture) => effectsRef.current?.showGesture(gesture)),
    [replayer],
  );
  useEffect(() => (isPlaying ? services.keepScreenAwake() : undefined), [isPlaying, services]);

  if (status === 'failed') {
    return <VideoFailure message="Your results are still here." />;
  }
  const hasPassNumber = detail.passes.length > 1;
  return (
    <>
      <VideoViewport
        VideoSurface={VideoSurface}
        aspectRatio={video.widthPx / video.heightPx}
        isMirrored={isMirrored}
      >
        {isOverlayVisible && filteredAnalysis.basis.kind === 'reference' && <ReferenceOverlay />}
        <NoteEffects ref={effectsRef} />
      </VideoViewport>
      {(hasTime || hasPassNumber) && (
        <View style={[styles.position, isLandscape ? styles.bottomEdge : styles.topEdge]}>
          {hasTime && <TimeReadout controller={controller} />}
          {hasPassNumber && (
            <Text
              variant="caption"
              color={COLORS.textSecondary}
              isCompact
            >{`Pass ${formatNumber(passIndex + 1)}`}</Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: {
    ...OVER_VIDEO_STYLE,
    position: 'absolute',
    left: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
  },
  topEdge: { top: SPACING.sm },
  bottomEdge: { bottom: SPACING.xs },
});
