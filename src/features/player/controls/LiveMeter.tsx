import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectTempoSettings } from '../../../state/practiceStore';
import { OffsetMeter } from '../feedback/OffsetMeter';
import { useIsPlaying, usePlayer, usePractice, useRecordingState } from '../usePlayer';

interface LiveMeterProps {
  isOverVideo: boolean;
  isCovered?: boolean;
}

/** Shows the early/late meter only when it has offsets to show, because over the video it hides notes. */
export function LiveMeter({ isOverVideo, isCovered = false }: LiveMeterProps): ReactNode {
  const { getRecentLiveOffsets, subscribeToLiveOffsets } = usePlayer().session;
  const isPlaying = useIsPlaying();
  const isRecording = useRecordingState().status === 'recording';
  const hasBpm = usePractice((data) => selectTempoSettings(data).bpm !== null);
  const [initialOffsets] = useState(getRecentLiveOffsets);
  const [hasOffset, setHasOffset] = useState(initialOffsets.length > 0);

  useEffect(() => subscribeToLiveOffsets(() => setHasOffset(true)), [subscribeToLiveOffsets]);

  const isRelevant = isOverVideo
    ? isPlaying && (hasOffset || (hasBpm && isRecording))
    : hasOffset || hasBpm;
  const isVisible = isRelevant && !isCovered;

  // The meter stays mounted while hidden, so that it receives the first tap.
  return (
    <View aria-hidden={!isVisible} style={[styles.meter, !isVisible && styles.hidden]}>
      <OffsetMeter
        initialOffsets={initialOffsets}
        subscribeToOffsets={subscribeToLiveOffsets}
        isOverVideo={isOverVideo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexShrink: 1, flexDirection: 'row', justifyContent: 'center', pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
